import { useValidateFields } from '@/components/editor/draft/useValidateFields';

import { useRootNavigation } from './useRootNavigation';

/** The returned function does not save, since a save can reset a client's approval. */
export function useOpenShareScreen(projectId: string) {
  const navigation = useRootNavigation();
  const validateFields = useValidateFields();

  return function openShareScreen(): void {
    if (validateFields()) navigation.navigate('Share', { projectId }, { pop: true });
  };
}

import { useRootNavigation } from './useRootNavigation';
import { useValidateFields } from './useValidateFields';

/** The returned function does not save, since a save can reset a client's approval. */
export function useOpenShareScreen(projectId: string) {
  const navigation = useRootNavigation();
  const validateFields = useValidateFields();

  return function openShareScreen(): void {
    if (validateFields()) navigation.navigate('Share', { projectId }, { pop: true });
  };
}

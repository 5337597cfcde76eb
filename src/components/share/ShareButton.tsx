import { useValidateFields } from '@/components/editor/draft/useValidateFields';
import { IconButton } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Opens the Share screen without saving, since a save can reset a client's approval. */
export function ShareButton({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const validateFields = useValidateFields();

  function openShareScreen() {
    if (validateFields()) navigation.navigate('Share', { projectId });
  }

  return <IconButton icon="share-outline" label="Share with client" onPress={openShareScreen} />;
}

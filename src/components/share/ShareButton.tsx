import { IconButton } from '@/components/ui';
import { useOpenShareScreen } from '@/hooks/useOpenShareScreen';

export function ShareButton({ projectId }: { projectId: string }) {
  const openShareScreen = useOpenShareScreen(projectId);
  return <IconButton icon="share-outline" label="Share with client" onPress={openShareScreen} />;
}

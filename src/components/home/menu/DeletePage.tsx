import { Button, ButtonRow, Notice, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectActions } from '@/hooks/useProjects';
import { useToast } from '@/hooks/useToast';

import type { MenuPageProps } from './menuPage';

export function DeletePage({ project, onClose }: MenuPageProps) {
  const { deleteProject } = useProjectActions();
  const showToast = useToast();
  const deletion = useAsyncAction(async () => {
    await deleteProject(project.id);
    onClose();
    showToast('Project deleted.');
  });
  return (
    <>
      <Text color="textSecondary">
        {`“${project.content.name}” will be deleted from all your devices. This can't be undone.`}
      </Text>
      {deletion.error && <Notice tone="danger" message={deletion.error} />}
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Delete" variant="danger" busy={deletion.isRunning} onPress={deletion.run} />
      </ButtonRow>
    </>
  );
}

import { Button, Notice, Text } from '@/components/ui';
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
      <Button
        label="Delete project"
        variant="danger"
        busy={deletion.isRunning}
        onPress={deletion.run}
      />
      {/* This button lies where the menu's Delete row was, so a double tap deletes nothing. */}
      <Button label="Keep project" variant="neutral" onPress={onClose} />
    </>
  );
}

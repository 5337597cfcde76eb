import { useMemo, useState } from 'react';

import { KitchenPicture } from '@/components/build/KitchenPicture';
import { EmptyProjectList } from '@/components/home/EmptyProjectList';
import { ProjectMenu } from '@/components/home/menu/ProjectMenu';
import { ProjectCard } from '@/components/home/ProjectCard';
import { Button, CardGrid, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useProjects } from '@/hooks/useProjects';
import { useStartRoom } from '@/hooks/useStartRoom';

export function BuildScreen() {
  const { projects } = useProjects();
  const startRoom = useStartRoom();
  const openProject = useOpenProject();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const rooms = useMemo(
    () => projects.filter(({ content }) => content.kind === 'build'),
    [projects],
  );

  return (
    <Screen>
      <ScreenHeader title="Build" width="grid">
        <Button
          label="New room"
          icon="add"
          size="small"
          variant={rooms.length > 0 ? 'primary' : 'secondary'}
          onPress={startRoom}
        />
      </ScreenHeader>
      <CardGrid
        data={rooms}
        keyExtractor={(room) => room.id}
        renderCard={(room) => (
          <ProjectCard project={room} onOpen={openProject} onOpenMenu={setMenuProjectId} />
        )}
        emptyState={
          <EmptyProjectList>
            <EmptyState
              picture={<KitchenPicture />}
              title="Lay out a whole room"
              message="Place cabinets, worktops and panels side by side, and get one cut list for all of them."
            >
              <Button label="Start your first room" onPress={startRoom} />
            </EmptyState>
          </EmptyProjectList>
        }
      />
      {menuProjectId && (
        <ProjectMenu
          key={menuProjectId}
          projectId={menuProjectId}
          onClose={() => setMenuProjectId(null)}
        />
      )}
    </Screen>
  );
}

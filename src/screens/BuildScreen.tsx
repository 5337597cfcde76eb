import { useMemo } from 'react';

import { KitchenPicture } from '@/components/build/KitchenPicture';
import { EmptyProjectList } from '@/components/home/EmptyProjectList';
import { ProjectGrid } from '@/components/home/ProjectGrid';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useProjects } from '@/hooks/useProjects';
import { useStartRoom } from '@/hooks/useStartRoom';

export function BuildScreen() {
  const { projects } = useProjects();
  const startRoom = useStartRoom();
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
      <ProjectGrid
        projects={rooms}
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
    </Screen>
  );
}

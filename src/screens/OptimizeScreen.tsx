import { useState } from 'react';

import { EmptyProjectList } from '@/components/home/EmptyProjectList';
import { LoadingCards } from '@/components/optimize/LoadingCards';
import { OptimizeForm } from '@/components/optimize/OptimizeForm';
import { ProjectPicker } from '@/components/optimize/ProjectPicker';
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { useProjects } from '@/hooks/useProjects';
import type { TabScreenProps } from '@/navigation/routes';

export function OptimizeScreen({ navigation }: TabScreenProps<'Optimize'>) {
  const { loadStatus, projects } = useProjects();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProject = projects.find(({ id }) => id === selectedId) ?? projects[0];

  function renderBody() {
    if (loadStatus === 'loading') return <LoadingCards />;
    if (!selectedProject) {
      return (
        <ScrollContent>
          <EmptyProjectList>
            <EmptyState
              icon="cut-outline"
              title="Nothing to optimize yet"
              message="Save a project, and Kerfbench lays its parts out on as few sheets as it can."
            >
              <Button label="Choose a plan" onPress={() => navigation.navigate('Catalog')} />
            </EmptyState>
          </EmptyProjectList>
        </ScrollContent>
      );
    }
    return (
      <OptimizeForm projectId={selectedProject.id}>
        <ProjectPicker
          projects={projects}
          selectedProject={selectedProject}
          onSelect={setSelectedId}
        />
      </OptimizeForm>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Optimize" />
      {renderBody()}
    </Screen>
  );
}

import { useMemo, useState } from 'react';

import { EmptyProjectList } from '@/components/home/EmptyProjectList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeOverview } from '@/components/home/HomeOverview';
import { ProjectMenu } from '@/components/home/menu/ProjectMenu';
import { NoProjects } from '@/components/home/NoProjects';
import { ProjectCard } from '@/components/home/ProjectCard';
import { searchProjects } from '@/components/home/searchProjects';
import { CardGrid, EmptyState, Screen } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useProjectActions, useProjects } from '@/hooks/useProjects';
import { useShareLinkRefresh } from '@/hooks/useShareLinks';

export function HomeScreen() {
  useShareLinkRefresh();
  const { projects } = useProjects();
  const refresh = useAsyncAction(useProjectActions().syncNow);
  const openProject = useOpenProject();
  const [query, setQuery] = useState<string | null>(null);
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const matches = useMemo(
    () => (query ? searchProjects(projects, query) : projects),
    [projects, query],
  );
  const hasProjects = projects.length > 0;
  const isSearching = query !== null;

  return (
    <Screen>
      <HomeHeader canSearch={hasProjects} query={query} onChangeQuery={setQuery} />
      <CardGrid
        // The key makes a search start at the top of the list.
        key={isSearching ? 'search' : 'recent'}
        data={matches}
        keyExtractor={(project) => project.id}
        renderCard={(project) => (
          <ProjectCard project={project} onOpen={openProject} onOpenMenu={setMenuProjectId} />
        )}
        header={isSearching ? undefined : <HomeOverview hasProjects={hasProjects} />}
        emptyState={
          isSearching ? (
            <EmptyState
              icon="search-outline"
              title="No projects found"
              message="Check the spelling, or try another word from the name."
            />
          ) : (
            <EmptyProjectList>
              <NoProjects />
            </EmptyProjectList>
          )
        }
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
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

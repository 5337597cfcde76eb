import { useMemo, useState } from 'react';

import { EmptyProjectList } from '@/components/home/EmptyProjectList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeOverview } from '@/components/home/HomeOverview';
import { NoProjects } from '@/components/home/NoProjects';
import { ProjectGrid } from '@/components/home/ProjectGrid';
import { searchProjects } from '@/components/home/searchProjects';
import { useShareLinkRefresh } from '@/components/share/useShareLinks';
import { EmptyState, Screen } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectActions, useProjects } from '@/hooks/useProjects';

export function HomeScreen() {
  useShareLinkRefresh();
  const { projects } = useProjects();
  const refresh = useAsyncAction(useProjectActions().syncNow);
  const [query, setQuery] = useState<string | null>(null);
  const matches = useMemo(
    () => (query ? searchProjects(projects, query) : projects),
    [projects, query],
  );
  const hasProjects = projects.length > 0;
  const isSearching = query !== null;

  return (
    <Screen>
      <HomeHeader canSearch={hasProjects} query={query} onChangeQuery={setQuery} />
      <ProjectGrid
        // The key makes a search start at the top of the list.
        key={isSearching ? 'search' : 'recent'}
        projects={matches}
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
    </Screen>
  );
}

import { useStore } from 'zustand';

import { isFirstSyncRunning } from '@/services/sync/syncEngine';
import type { ProjectActions } from '@/stores/projects/projectActions';
import type { ProjectsState } from '@/stores/projects/projectsStore';
import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { useAccountStores } from '@/stores/StoresProvider';

interface ProjectList extends Pick<ProjectsState, 'loadStatus' | 'projects'> {
  /** Reads the device's storage again after `loadStatus` became `error`. */
  reload(): Promise<void>;
}

/** An empty list is `loading` during the first sync, which may bring the account's projects. */
function selectLoadStatus({ loadStatus, projects, sync }: ProjectsState) {
  return isFirstSyncRunning(sync) && projects.length === 0 ? 'loading' : loadStatus;
}

export function useProjects(): ProjectList {
  const account = useAccountStores();
  return {
    loadStatus: useStore(account.projects, selectLoadStatus),
    projects: useStore(account.projects, (state) => state.projects),
    reload: account.loadData,
  };
}

/** The saved project, without its draft's edits. */
export function useProject(projectId: string): ProjectSummary | null {
  return useStore(useAccountStores().projects, (state) => state.projectsById[projectId] ?? null);
}

export function useProjectActions(): ProjectActions {
  return useAccountStores().projectActions;
}

import orderBy from 'lodash/orderBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '@/services/api/accountApi';
import type { PhotoFiles } from '@/services/photos/photoFiles';
import type { ProjectServices } from '@/services/projects/createProjectServices';
import { isUnsynced } from '@/services/projects/projectRecord';
import type { SyncState } from '@/services/sync/syncEngine';

import { summarizeProject, type ProjectSummary } from './projectSummary';

export interface ProjectsState {
  /** The state of the read from this device's storage. */
  loadStatus: 'loading' | 'ready' | 'error';
  /** Most recently changed first. */
  projects: ProjectSummary[];
  projectsById: Record<string, ProjectSummary>;
  /** The projects with a save, a deletion or a photo that the server does not have. */
  unsyncedCount: number;
  sync: SyncState;
  /** Rebuilds every summary. A photo source holds the session token, so call it on a new one. */
  refreshSummaries(): void;
}

export type ProjectsStore = StoreApi<ProjectsState>;

/** Mirrors the repository and the sync engine. */
export function createProjectsStore(
  { repository, syncEngine }: ProjectServices,
  { getImageSource }: AccountApi,
  { getFileUri }: PhotoFiles,
): ProjectsStore {
  function updateSummaries(projectIds: string[]): void {
    const context = { refusals: syncEngine.getState().refusals, getFileUri, getImageSource };
    const projectsById = { ...store.getState().projectsById };
    for (const id of projectIds) {
      const record = repository.getRecord(id);
      if (!record || record.row.deleted) delete projectsById[id];
      else projectsById[id] = summarizeProject(record, projectsById[id], context);
    }
    store.setState({
      projectsById,
      projects: orderBy(Object.values(projectsById), ['updatedAt', 'id'], 'desc'),
      unsyncedCount: repository.getRecords().filter(isUnsynced).length,
    });
  }

  const store: ProjectsStore = createStore<ProjectsState>()(() => ({
    loadStatus: 'loading',
    projects: [],
    projectsById: {},
    unsyncedCount: 0,
    sync: syncEngine.getState(),
    refreshSummaries: () => updateSummaries(repository.getRecords().map(({ row }) => row.id)),
  }));

  repository.subscribe((changes) => updateSummaries(changes.map(({ projectId }) => projectId)));
  syncEngine.subscribe(() => {
    const previous = store.getState();
    const sync = syncEngine.getState();
    store.setState({ sync });
    if (sync.refusals !== previous.sync.refusals) previous.refreshSummaries();
  });
  return store;
}

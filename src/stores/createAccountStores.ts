import type { QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { createAccountApi, type AccountApi } from '@/services/api/accountApi';
import { createProjectServices } from '@/services/projects/createProjectServices';
import type { Services } from '@/services/services';
import { createAccountStorage, type AccountStorage } from '@/services/storage/accountStorage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import type { SyncEngine } from '@/services/sync/syncEngine';

import { createAccessStore, type AccessStore } from './access/accessStore';
import { createDraftsStore, type DraftsStore } from './drafts/draftsStore';
import { readStoredDrafts } from './drafts/draftStorage';
import { createPersistedStoreCache, type GetPersistedStore } from './persistedStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { watchLostConflicts } from './projects/lostConflicts';
import { createProjectActions, type ProjectActions } from './projects/projectActions';
import { removeOrphanedProjectData } from './projects/projectData';
import { createProjectsStore, type ProjectsStore } from './projects/projectsStore';
import { createQueryClient } from './queryClient';
import { createRunsStore, type RunsStore } from './runs/runsStore';
import { syncUser, type AccountSession } from './session/accountSession';

/** Everything that belongs to one signed-in user. No other account can reach any of it. */
export interface AccountStores {
  userId: string;
  session: AccountSession;
  api: AccountApi;
  storage: AccountStorage;
  syncEngine: SyncEngine;
  queryClient: QueryClient;
  getPersistedStore: GetPersistedStore;
  preferences: PreferencesStore;
  projects: ProjectsStore;
  projectActions: ProjectActions;
  drafts: DraftsStore;
  runs: RunsStore;
  access: AccessStore;
  /** Reads projects and drafts, then starts sync. A failure sets `loadStatus`; call it to retry. */
  loadData(): Promise<void>;
  /** Removes the user's records and photos from the device. */
  eraseData(): Promise<void>;
  dispose(): void;
}

export function createAccountStores(
  services: Services,
  session: AccountSession,
  showWarning: (message: string) => void,
): AccountStores {
  const onWriteError = (error: Error) => showWarning(error.message);
  const userId = session.getState().user.id;
  const getToken = () => session.getState().token;
  const clearToken = () => session.setState({ token: null });
  const hasValidSession = () => getToken() !== null;
  const api = createAccountApi(services.api, { getToken, onTokenRejected: clearToken });
  const storage = createAccountStorage(services, userId);
  const getPersistedStore = createPersistedStoreCache(storage, onWriteError);
  const { queryClient, disposeQueryClient } = createQueryClient(services);

  const projectServices = createProjectServices(services, {
    userId,
    api,
    storage,
    hasValidSession,
  });
  const { repository, editor, transfer, photoQueue, syncEngine } = projectServices;
  const projects = createProjectsStore(projectServices, api, services.photoFiles);
  const drafts = createDraftsStore({ services, storage, editor, projects, onWriteError });
  const access = createAccessStore({ services, api, syncEngine, getPersistedStore });
  const runs = createRunsStore(services, getPersistedStore);
  const loadQueue = createSerialQueue();
  let isDisposed = false;

  watchLostConflicts(repository, showWarning);
  syncEngine.addTask(() => syncUser(session, api));
  session.subscribe(({ token, isUserDirty }, previous) => {
    const isRenewed = token !== null && token !== previous.token;
    if (isRenewed) projects.getState().refreshSummaries();
    if (isRenewed || isUserDirty) void syncEngine.requestSync();
  });

  function hasProject(projectId: string): boolean {
    return projectId in projects.getState().projectsById || projectId in drafts.getState().drafts;
  }

  /** No project is shown, and so none is edited, unless its stored draft was read too. */
  async function loadData(): Promise<void> {
    if (projects.getState().loadStatus === 'ready') return;
    projects.setState({ loadStatus: 'loading' });
    try {
      if (!isDisposed) await access.getState().start();
      const storedDrafts = await readStoredDrafts(storage);
      const { unreadableCount } = await repository.loadRecords();
      drafts.getState().restoreDrafts(storedDrafts);
      if (unreadableCount > 0) transfer.resetCursor();
      else removeOrphanedProjectData(storage, hasProject).catch(noop);
      if (!isDisposed) syncEngine.start();
      projects.setState({ loadStatus: 'ready' });
    } catch (error) {
      services.crashReporter.recordError(error);
      projects.setState({ loadStatus: 'error' });
    }
  }

  return {
    userId,
    session,
    api,
    storage,
    syncEngine,
    queryClient,
    getPersistedStore,
    preferences: createPreferencesStore(session, getPersistedStore),
    projects,
    projectActions: createProjectActions(services, projectServices, drafts),
    drafts,
    runs,
    access,
    loadData: () => loadQueue.enqueue(loadData),
    async eraseData() {
      photoQueue.deleteAllFiles();
      await storage.eraseAll();
    },
    dispose() {
      isDisposed = true;
      syncEngine.stop();
      access.getState().stop();
      runs.getState().cancelAllRuns();
      clearToken();
      disposeQueryClient();
    },
  };
}

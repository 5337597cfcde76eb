import { createProjectEditor, type ProjectEditor } from './projectEditor';
import type { AccountApi } from '../api/accountApi';
import { createPhotoQueue, type PhotoQueue } from '../photos/photoQueue';
import type { Services } from '../services';
import { createProjectRepository, type ProjectRepository } from './projectRepository';
import type { AccountStorage } from '../storage/accountStorage';
import { createProjectTransfer, type ProjectTransfer } from '../sync/projectTransfer';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** The services that store and sync one account's projects. */
export interface ProjectServices {
  repository: ProjectRepository;
  editor: ProjectEditor;
  transfer: ProjectTransfer;
  photoQueue: PhotoQueue;
  syncEngine: SyncEngine;
}

interface AccountScope {
  userId: string;
  api: AccountApi;
  storage: AccountStorage;
  hasValidSession(): boolean;
}

export function createProjectServices(
  services: Services,
  { userId, api, storage, hasValidSession }: AccountScope,
): ProjectServices {
  const repository = createProjectRepository(storage);
  const transfer = createProjectTransfer(api, storage, repository);
  const photoQueue = createPhotoQueue(services, api, repository);
  return {
    repository,
    editor: createProjectEditor(services, repository, userId),
    transfer,
    photoQueue,
    syncEngine: createSyncEngine({ services, repository, transfer, photoQueue, hasValidSession }),
  };
}

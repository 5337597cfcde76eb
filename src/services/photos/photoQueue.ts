import type { AccountApi } from '../api/accountApi';
import { TRANSFER_TIMEOUT_MS } from '../api/timeout';
import { getLiveRecord } from '../projects/projectEditor';
import type { PhotoChange } from '../projects/projectRecord';
import type { ProjectRepository } from '../projects/projectRepository';
import type { Services } from '../services';
import { StorageWriteError } from '../storage/storage';

/** The queue is the `photoChange` of each project record, so it survives a restart. */
export interface PhotoQueue {
  /** Queues the JPEG at `fileUri`, or the photo's removal if `fileUri` is null. */
  setPhoto(projectId: string, fileUri: string | null): Promise<void>;
  pushPhotoChange(projectId: string, change: PhotoChange): Promise<void>;
  deleteAllFiles(): void;
}

export function createPhotoQueue(
  services: Pick<Services, 'photoFiles' | 'createId' | 'crashReporter'>,
  api: AccountApi,
  repository: ProjectRepository,
): PhotoQueue {
  const { photoFiles, createId, crashReporter } = services;

  function deleteFile(fileId: string): void {
    photoFiles.deleteFile(fileId).catch((error) => crashReporter.recordError(error));
  }

  async function importFile(fileUri: string): Promise<string> {
    try {
      return await photoFiles.importFile(fileUri);
    } catch (cause) {
      throw new StorageWriteError(cause);
    }
  }

  /** Returns the row fields that the change set on the server. */
  async function sendChange(id: string, { fileId }: PhotoChange) {
    const params = { path: { id } };
    if (fileId === null) {
      await api.request((client) => client.DELETE('/projects/{id}/photo', { params }));
      return { photoUrl: null };
    }
    const photo = await photoFiles.readFile(fileId);
    if (!photo) return {};
    const form = new FormData();
    form.append('photo', photo);
    // The generated type calls a binary part a string, so the serializer supplies the form.
    const options = { params, body: { photo: fileId }, bodySerializer: () => form };
    return api.request((client) => client.POST('/projects/{id}/photo', options), {
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  }

  // A file is deleted once no record refers to it: uploaded, replaced, or its project is gone.
  repository.subscribe((changes) => {
    for (const { previous, current } of changes) {
      const fileId = previous?.photoChange?.fileId;
      if (fileId && fileId !== current?.photoChange?.fileId) deleteFile(fileId);
    }
  });

  return {
    async setPhoto(projectId, fileUri) {
      const fileId = fileUri === null ? null : await importFile(fileUri);
      const photoChange = { id: createId(), fileId };
      try {
        await repository.updateRecords(() => [
          [projectId, { ...getLiveRecord(repository, projectId), photoChange }],
        ]);
      } catch (error) {
        if (fileId) deleteFile(fileId);
        throw error;
      }
    },

    async pushPhotoChange(projectId, change) {
      const rowChanges = await sendChange(projectId, change);
      await repository.updateRecords(() => {
        const record = repository.getRecord(projectId);
        if (record?.photoChange?.id !== change.id) return [];
        const row = { ...record.row, ...rowChanges };
        return [[projectId, { ...record, row, photoChange: null }]];
      });
    },

    deleteAllFiles() {
      for (const { photoChange } of repository.getRecords()) {
        if (photoChange?.fileId) deleteFile(photoChange.fileId);
      }
      photoFiles.clearDownloads().catch((error) => crashReporter.recordError(error));
    },
  };
}

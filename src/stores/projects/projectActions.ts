import noop from 'lodash/noop';

import { rejectOnTimeout } from '@/services/api/timeout';
import type { ProjectServices } from '@/services/projects/createProjectServices';
import { parseProjectName } from '@/services/projects/projectContent';
import { getLiveRecord } from '@/services/projects/projectEditor';
import type { Services } from '@/services/services';
import { getDuplicateName } from '@core/sync';
import type { ProjectContent } from '@core/types';

import type { DraftsStore } from '../drafts/draftsStore';

/** Each action rejects with a `UserFacingError`. */
export interface ProjectActions {
  /** Saves `content` as a new project and returns its id. */
  addProject(content: ProjectContent): Promise<string>;
  /** Copies the saved project, without its draft, and returns the copy's id. */
  duplicateProject(projectId: string): Promise<string>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Deletes the project and its draft. It also takes the id of a draft that was never saved. */
  deleteProject(projectId: string): Promise<void>;
  /** `fileUri` is a JPEG on this device, or null to remove the photo. */
  setPhoto(projectId: string, fileUri: string | null): Promise<void>;
  /** Resolves once the server has the project's current revision, or rejects within 10 s. */
  pushProject(projectId: string): Promise<void>;
  /** Also retries refused changes. It resolves within 10 s, whatever the outcome. */
  syncNow(): Promise<void>;
}

export function createProjectActions(
  { connectivity, createId, photoFiles }: Services,
  { repository, editor, transfer, photoQueue, syncEngine }: ProjectServices,
  drafts: DraftsStore,
): ProjectActions {
  return {
    async addProject(content) {
      const id = createId();
      await editor.saveContent(id, { ...content, name: parseProjectName(content.name) }, null);
      return id;
    },

    async duplicateProject(projectId) {
      const source = getLiveRecord(repository, projectId);
      const duplicate = { id: createId(), name: getDuplicateName(source.row.name) };
      const isServerReachable = connectivity.isOnline() && !syncEngine.getState().errorMessage;
      if (isServerReachable && !source.isDirty) {
        // Only the server can copy an uploaded photo. If it fails, the local copy follows.
        const request = () => transfer.requestDuplicate(projectId, duplicate);
        await rejectOnTimeout(syncEngine.enqueueTransfer(request)).catch(noop);
      }
      if (!repository.getRecord(duplicate.id)) await editor.saveDuplicate(source, duplicate);

      const fileId = repository.getRecord(projectId)?.photoChange?.fileId;
      if (fileId) await photoQueue.setPhoto(duplicate.id, photoFiles.getFileUri(fileId));
      return duplicate.id;
    },

    renameProject: editor.renameProject,

    async deleteProject(projectId) {
      await editor.deleteProject(projectId);
      drafts.getState().getDraftActions(projectId).discard();
    },

    setPhoto: photoQueue.setPhoto,

    async pushProject(projectId) {
      await syncEngine.pushProject(projectId);
      // Throws if the project was never saved, or the push lost to a deletion.
      getLiveRecord(repository, projectId);
    },

    async syncNow() {
      syncEngine.clearRefusals();
      await rejectOnTimeout(syncEngine.requestSync()).catch(noop);
    },
  };
}

import {
  createDuplicate,
  duplicateRequestSchema,
  resolveWrite,
  revisionRequestSchema,
  saveRequestSchema,
  type ProjectRow,
  type ProjectWrite,
  type SyncedProject,
} from '@core/sync';

import { findRow, getLiveProject, storeRow } from './projectRows';
import { refreshShareLink } from './shareHandlers';
import { RequestRefusal, type Account, type Handlers, type ServerState } from './state';

export function createProjectHandlers(state: ServerState) {
  const { getNow, createId, pageSize } = state;

  function createContext(account: Account, projectId: string) {
    return { ownerId: account.user.id, projectId, now: getNow(), createId };
  }

  function createPhotoUrl(projectId: string) {
    return `/projects/${projectId}/photo?revision=${createId()}`;
  }

  function storeCopy(account: Account, copy: SyncedProject, source: ProjectRow) {
    const hasPhoto = !source.purged && source.photoUrl !== null;
    return storeRow(account, { ...copy, photoUrl: hasPhoto ? createPhotoUrl(copy.id) : null });
  }

  function pushProject(account: Account, projectId: string, write: ProjectWrite) {
    const { revisionId, ancestorIds } = write.request;
    const stored = findRow(account, projectId);
    if (stored && account.processedRevisionIds.has(revisionId)) return stored;
    for (const id of [revisionId, ...ancestorIds]) account.processedRevisionIds.add(id);

    const context = createContext(account, projectId);
    const { row, hasWon, conflictCopy } = resolveWrite(stored, write, context);
    if (conflictCopy) storeCopy(account, conflictCopy, row);
    if (!hasWon) return row;
    refreshShareLink(state, account, row);
    return storeRow(account, row);
  }

  return {
    pullProjects({ getAccount, query }) {
      const since = Number(query.get('since'));
      const changes = [...getAccount().projects.values()]
        .filter(({ changeSeq }) => changeSeq > since)
        .sort((left, right) => left.changeSeq - right.changeSeq);
      const page = changes.slice(0, pageSize);
      return {
        projects: page.map(({ row }) => row),
        cursor: page.at(-1)?.changeSeq ?? since,
        hasMore: changes.length > page.length,
      };
    },

    saveProject: ({ getAccount, pathParam: projectId, body }) =>
      pushProject(getAccount(), projectId, {
        type: 'save',
        request: saveRequestSchema.parse(body),
      }),

    deleteProject: ({ getAccount, pathParam: projectId, body }) =>
      pushProject(getAccount(), projectId, {
        type: 'delete',
        request: revisionRequestSchema.parse(body),
      }),

    duplicateProject({ getAccount, pathParam: projectId, body }) {
      const account = getAccount();
      const request = duplicateRequestSchema.parse(body);
      const existing = findRow(account, request.id);
      if (existing && !existing.purged && existing.sourceProjectId === projectId) return existing;
      if (existing) throw new RequestRefusal('project_id_taken');

      const source = getLiveProject(account, projectId);
      const copy = createDuplicate(source, request, createContext(account, projectId));
      account.processedRevisionIds.add(copy.revisionId);
      return storeCopy(account, copy, source);
    },

    uploadPhoto({ getAccount, pathParam: projectId }) {
      const account = getAccount();
      const photoUrl = createPhotoUrl(projectId);
      storeRow(account, { ...getLiveProject(account, projectId), photoUrl });
      return { photoUrl };
    },

    getPhoto({ getAccount, pathParam: projectId }) {
      const row = findRow(getAccount(), projectId);
      if (!row || row.deleted || !row.photoUrl) throw new RequestRefusal('photo_not_found');
    },

    deletePhoto({ getAccount, pathParam: projectId }) {
      const account = getAccount();
      storeRow(account, { ...getLiveProject(account, projectId), photoUrl: null });
    },
  } satisfies Partial<Handlers>;
}

import { randomUUID } from 'node:crypto';

import {
  createDuplicate,
  resolveWrite,
  type DuplicateRequest,
  type ProjectRow,
  type ProjectWrite,
  type SyncedProject,
  type WriteContext,
} from '../../../core/sync';
import type { Clock } from '../clock';
import { copyPhoto } from '../db/photos';
import type { Transaction } from '../db/pool';
import {
  findChangedRows,
  findProjectRow,
  insertProcessedRevisions,
  upsertProjectRow,
  type ProjectKey,
} from '../db/projects';
import type { ActiveSession } from '../db/sessions';
import { runWithUserLock } from '../db/users';
import type { Dependencies } from '../dependencies';
import type { ProjectPage } from '../endpoints/projects';
import { ApiError } from '../errors';
import { getLiveProject } from './liveProject';
import { refreshShareLink } from './shareLinks';

/** Small enough to arrive within the app's request timeout on a slow connection. */
const PAGE_LIMITS = { rowCount: 200, byteCount: 250_000 };

export async function pullProjects(
  { pool }: Dependencies,
  session: ActiveSession,
  since: number,
): Promise<ProjectPage> {
  // Most pulls find nothing, and the session query has already shown that.
  if (since >= session.latestCursor) return { projects: [], cursor: since, hasMore: false };
  return findChangedRows(pool, { ownerId: session.user.id, since }, PAGE_LIMITS);
}

/** Applies a save or a deletion at most once, and returns the current row. */
export function pushProject(
  { pool, clock }: Dependencies,
  key: ProjectKey,
  write: ProjectWrite,
): Promise<ProjectRow> {
  const { revisionId, ancestorIds } = write.request;
  return runWithUserLock(pool, key.ownerId, async (transaction) => {
    const stored = await findProjectRow(transaction, key);
    // Recording the ancestors makes a delayed request for one of them a no-op.
    const newRevisionIds = await insertProcessedRevisions(transaction, key.ownerId, [
      revisionId,
      ...ancestorIds,
    ]);
    if (stored && !newRevisionIds.includes(revisionId)) return stored;

    const context = createWriteContext(key, clock);
    const { row, hasWon, conflictCopy } = resolveWrite(stored, write, context);
    if (conflictCopy) await storeCopy(transaction, conflictCopy, context);
    if (hasWon) await storeWinningWrite(transaction, row, context);
    return row;
  });
}

export function duplicateProject(
  { pool, clock }: Dependencies,
  key: ProjectKey,
  request: DuplicateRequest,
): Promise<SyncedProject> {
  return runWithUserLock(pool, key.ownerId, async (transaction) => {
    const existing = await findProjectRow(transaction, { ...key, projectId: request.id });
    if (existing) {
      const isRetry = !existing.purged && existing.sourceProjectId === key.projectId;
      if (!isRetry) throw new ApiError('project_id_taken');
      return existing;
    }

    const source = await getLiveProject(transaction, key);
    const context = createWriteContext(key, clock);
    const copy = createDuplicate(source, request, context);
    // An app that loses the response pushes its own copy under the same revision.
    await insertProcessedRevisions(transaction, key.ownerId, [copy.revisionId]);
    return storeCopy(transaction, copy, context);
  });
}

/**
 * Everything that commits together with a change to a project's content. A retry, a losing
 * revision and a photo upload do not reach it.
 */
async function storeWinningWrite(transaction: Transaction, row: ProjectRow, context: WriteContext) {
  await upsertProjectRow(transaction, row, context);
  await refreshShareLink(transaction, context, row);
}

/** Stores `copy` with the photo of the project that `context` addresses. */
async function storeCopy(transaction: Transaction, copy: SyncedProject, context: WriteContext) {
  await upsertProjectRow(transaction, copy, context);
  return { ...copy, photoUrl: await copyPhoto(transaction, context, copy.id) };
}

function createWriteContext(key: ProjectKey, clock: Clock): WriteContext {
  return { ...key, now: clock.getNow(), createId: randomUUID };
}

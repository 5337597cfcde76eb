import type { ProjectContent } from '../types';
import { isIncomingWinner, shouldKeepLoser, type Revision } from './conflictRule';
import {
  createTombstone,
  getConflictCopyName,
  getDuplicateName,
  pickProjectContent,
  type ProjectRow,
  type SyncedProject,
} from './projectRow';
import type { DuplicateRequest, RevisionRequest, SaveRequest } from './requestSchemas';

export interface WriteContext {
  ownerId: string;
  /** The project that the request addresses. */
  projectId: string;
  now: Date;
  createId: () => string;
}

export type ProjectWrite =
  { type: 'save'; request: SaveRequest } | { type: 'delete'; request: RevisionRequest };

export interface WriteResult {
  /** The current row after the write. It differs from the stored row only if `hasWon`. */
  row: ProjectRow;
  hasWon: boolean;
  /** A new project that holds the losing side's edit. */
  conflictCopy: SyncedProject | null;
}

/** Applies the conflict rule to a save or a deletion whose `revisionId` is not yet processed. */
export function resolveWrite(
  stored: ProjectRow | undefined,
  write: ProjectWrite,
  context: WriteContext,
): WriteResult {
  const incoming = getIncomingRevision(write, context.now);
  if (!stored) {
    return { row: createFirstRow(write, incoming, context), hasWon: true, conflictCopy: null };
  }
  if (stored.purged) {
    const { content, updatedAt } = incoming;
    const conflictCopy = content && createConflictCopy({ content, updatedAt }, context);
    return { row: stored, hasWon: false, conflictCopy };
  }

  const current = getStoredRevision(stored);
  const hasWon = isIncomingWinner(incoming, current);
  const [winner, loser] = hasWon ? [incoming, current] : [current, incoming];
  return {
    row: hasWon ? updateRow(stored, write, incoming) : stored,
    hasWon,
    conflictCopy: shouldKeepLoser(loser, winner) ? createConflictCopy(loser, context) : null,
  };
}

/**
 * The first `revisionId` equals the new project's id, so an app that lost the response can still
 * name it as an ancestor.
 */
export function createDuplicate(
  source: SyncedProject,
  { id, name = getDuplicateName(source.name) }: DuplicateRequest,
  context: WriteContext,
): SyncedProject {
  return { ...createRow(id, source, context), name, revisionId: id, sourceProjectId: source.id };
}

/** Clamps `updatedAt` to `now`, so that a device with a fast clock cannot win every tie. */
function getIncomingRevision({ type, request }: ProjectWrite, now: Date): Revision {
  return {
    revisionId: request.revisionId,
    version: request.version,
    updatedAt: new Date(Math.min(Date.parse(request.updatedAt), now.getTime())).toISOString(),
    ancestorIds: request.ancestorIds,
    content: type === 'save' ? pickProjectContent(request) : null,
  };
}

function getStoredRevision(stored: SyncedProject): Revision {
  const { revisionId, version, updatedAt } = stored;
  const content = stored.deleted ? null : pickProjectContent(stored);
  return { revisionId, version, updatedAt, ancestorIds: [], content };
}

function createRow(id: string, content: ProjectContent, context: WriteContext): SyncedProject {
  return {
    ...pickProjectContent(content),
    id,
    ownerId: context.ownerId,
    createdAt: context.now.toISOString(),
    updatedAt: context.now.toISOString(),
    version: 1,
    revisionId: context.createId(),
    deleted: false,
    purged: false,
    photoUrl: null,
    sourceProjectId: null,
    isConflictCopy: false,
  };
}

/** Deleting an unknown project leaves a tombstone, so that a delayed save cannot create it. */
function createFirstRow(
  { type, request }: ProjectWrite,
  { revisionId, version, updatedAt }: Revision,
  context: WriteContext,
): ProjectRow {
  if (type === 'delete') return createTombstone(context.projectId);
  return {
    ...createRow(context.projectId, request, context),
    revisionId,
    version,
    updatedAt,
    createdAt: new Date(request.createdAt).toISOString(),
    sourceProjectId: request.sourceProjectId ?? null,
    isConflictCopy: request.isConflictCopy ?? false,
  };
}

function updateRow(
  stored: SyncedProject,
  { type, request }: ProjectWrite,
  { revisionId, version, updatedAt }: Revision,
): SyncedProject {
  const row = { ...stored, revisionId, version, updatedAt };
  if (type === 'delete') return { ...row, deleted: true };
  return {
    ...row,
    ...pickProjectContent(request),
    // A request without a quote removes the stored one.
    quote: request.quote,
    deleted: false,
    isConflictCopy: request.isConflictCopy ?? stored.isConflictCopy,
  };
}

function createConflictCopy(
  { content, updatedAt }: { content: ProjectContent; updatedAt: string },
  context: WriteContext,
): SyncedProject {
  return {
    ...createRow(context.createId(), content, context),
    name: getConflictCopyName(content.name),
    updatedAt,
    sourceProjectId: context.projectId,
    isConflictCopy: true,
  };
}

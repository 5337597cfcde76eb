import * as z from 'zod';

import {
  getConflictCopyName,
  MAX_ANCESTOR_COUNT,
  pickProjectContent,
  type ProjectRow,
  type SyncedProject,
} from '@core/sync';
import type { ProjectContent } from '@core/types';

/** A photo choice that the server does not have yet. */
export interface PhotoChange {
  id: string;
  /** A file of `PhotoFiles`, or null to remove the photo. */
  fileId: string | null;
}

/** One project's content and sync state, stored together under one key. */
export interface ProjectRecord {
  /** The server's row as received, with the local saves applied to it. */
  row: SyncedProject;
  /** Whether the server has yet to acknowledge `row.revisionId`. */
  isDirty: boolean;
  /** The last synced revision, and every local revision between it and `row.revisionId`. */
  ancestorIds: string[];
  photoChange: PhotoChange | null;
}

/** The revision that an edit starts from. */
export const revisionBaseSchema = z.object({
  revisionId: z.string(),
  version: z.number(),
  ancestorIds: z.array(z.string()),
});
export type RevisionBase = z.infer<typeof revisionBaseSchema>;

export interface RevisionContext {
  ownerId: string;
  revisionId: string;
  timestamp: string;
}

/** The fields that every `schemaVersion` has. The rest of a row is kept as it is. */
const rowHeaderSchema = z.object({
  id: z.string(),
  name: z.string(),
  schemaVersion: z.number(),
  version: z.number(),
  revisionId: z.string(),
  updatedAt: z.string(),
});

export const projectRecordSchema = z.object({
  row: z.custom<SyncedProject>((row) => rowHeaderSchema.safeParse(row).success),
  isDirty: z.boolean(),
  ancestorIds: z.array(z.string()),
  photoChange: z.object({ id: z.string(), fileId: z.string().nullable() }).nullable(),
}) satisfies z.ZodType<ProjectRecord>;

export function getRevisionBase({ row, ancestorIds }: ProjectRecord): RevisionBase {
  return { revisionId: row.revisionId, version: row.version, ancestorIds };
}

export function isUnsynced(record: ProjectRecord): boolean {
  return record.isDirty || record.photoChange !== null;
}

/** The first revision of a project that is created on this device. */
export function createRecord(
  fields: ProjectContent & Pick<SyncedProject, 'id'> & Partial<SyncedProject>,
  { ownerId, revisionId, timestamp }: RevisionContext,
): ProjectRecord {
  const row: SyncedProject = {
    ownerId,
    createdAt: timestamp,
    updatedAt: timestamp,
    version: 1,
    revisionId,
    deleted: false,
    purged: false,
    photoUrl: null,
    sourceProjectId: null,
    isConflictCopy: false,
    ...fields,
  };
  return { row, isDirty: true, ancestorIds: [], photoChange: null };
}

/** Applies `changes` as the revision that follows `base`. */
export function reviseRecord(
  record: ProjectRecord,
  changes: Partial<SyncedProject>,
  { revisionId, timestamp }: RevisionContext,
  base = getRevisionBase(record),
): ProjectRecord {
  return {
    row: { ...record.row, ...changes, version: base.version + 1, revisionId, updatedAt: timestamp },
    isDirty: true,
    // An id that is dropped here can cause a redundant conflict copy, but never a lost edit.
    ancestorIds: [...base.ancestorIds, base.revisionId].slice(0, MAX_ANCESTOR_COUNT),
    photoChange: record.photoChange,
  };
}

/** The copy's id is the displaced `revisionId`, so a repeated save makes no second copy. */
export function createConflictCopyRecord(
  { row }: ProjectRecord,
  context: RevisionContext,
): ProjectRecord {
  return createRecord(
    {
      ...pickProjectContent(row),
      id: row.revisionId,
      name: getConflictCopyName(row.name),
      updatedAt: row.updatedAt,
      sourceProjectId: row.id,
      isConflictCopy: true,
    },
    context,
  );
}

/** The clean record for a row from the server, or null if the project is deleted. */
export function adoptRow(record: ProjectRecord | undefined, row: ProjectRow): ProjectRecord | null {
  if (row.purged || row.deleted) return null;
  return { row, isDirty: false, ancestorIds: [], photoChange: record?.photoChange ?? null };
}

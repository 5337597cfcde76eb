import isEqual from 'lodash/isEqual';

import type { ImageSource } from '@/services/api/accountApi';
import {
  getReadableContent,
  getReadOnlyReason,
  type ReadOnlyReason,
} from '@/services/projects/projectContent';
import {
  getRevisionBase,
  isUnsynced,
  type ProjectRecord,
  type RevisionBase,
} from '@/services/projects/projectRecord';
import type { ProjectContent } from '@core/types';

/** A saved project as screens see it. */
export interface ProjectSummary {
  id: string;
  content: ProjectContent;
  createdAt: string;
  updatedAt: string;
  revision: RevisionBase;
  /** Covers the content and the photo. */
  syncState: 'synced' | 'pending' | 'refused';
  /** Whether the server lacks the saved content, whatever the state of the photo. */
  isDirty: boolean;
  /** The server's reason, written for the user, when `syncState` is `refused`. */
  refusalMessage: string | null;
  /** On a conflict copy, the id of the project whose other edit was kept. */
  conflictSourceId: string | null;
  photoSource: ImageSource | null;
  readOnlyReason: ReadOnlyReason | null;
}

export interface SummaryContext {
  refusals: Record<string, string>;
  getFileUri(fileId: string): string;
  getImageSource(path: string): ImageSource;
}

/** Keeps the identity of `previous`, or of its content, when that is unchanged. */
export function summarizeProject(
  record: ProjectRecord,
  previous: ProjectSummary | undefined,
  context: SummaryContext,
): ProjectSummary {
  const { row, photoChange } = record;
  const refusalMessage =
    context.refusals[row.revisionId] ?? (photoChange && context.refusals[photoChange.id]) ?? null;
  const progress = isUnsynced(record) ? 'pending' : 'synced';
  const isRefused = progress === 'pending' && refusalMessage !== null;
  return keepIfEqual(previous, {
    id: row.id,
    content: keepIfEqual(previous?.content, getReadableContent(row)),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    revision: getRevisionBase(record),
    syncState: isRefused ? 'refused' : progress,
    isDirty: record.isDirty,
    refusalMessage: isRefused ? refusalMessage : null,
    conflictSourceId: row.isConflictCopy ? row.sourceProjectId : null,
    photoSource: getPhotoSource(record, context),
    readOnlyReason: getReadOnlyReason(row),
  });
}

function keepIfEqual<Value>(previous: Value | undefined, current: Value): Value {
  return previous && isEqual(previous, current) ? previous : current;
}

function getPhotoSource(
  { row, photoChange }: ProjectRecord,
  { getFileUri, getImageSource }: SummaryContext,
): ImageSource | null {
  if (photoChange) return photoChange.fileId ? { uri: getFileUri(photoChange.fileId) } : null;
  return row.photoUrl ? getImageSource(row.photoUrl) : null;
}

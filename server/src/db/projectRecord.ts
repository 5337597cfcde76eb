import { createTombstone, type ProjectRow } from '../../../core/sync';
import type { ProjectKind, ProjectSettings, Quote, SceneItem } from '../../../core/types';

interface ProjectRecord {
  id: string;
  owner_id: string;
  schema_version: number;
  name: string;
  kind: ProjectKind;
  items: SceneItem[];
  settings: ProjectSettings;
  quote: Quote | null;
  created_at: Date;
  updated_at: Date;
  deleted_at: Date | null;
  version: number;
  revision_id: string;
  photo_revision_id: string | null;
  source_project_id: string | null;
  is_conflict_copy: boolean;
}

/** An id left-joined to `projects`. For a tombstone, every other column is null. */
export type ProjectRowRecord = ProjectRecord | { id: string; owner_id: null };

export const PROJECT_COLUMNS = `id, owner_id, schema_version, name, kind, items, settings, quote,
  created_at, updated_at, deleted_at, version, revision_id, photo_revision_id, source_project_id,
  is_conflict_copy`;

/** The server ignores `revision`. It makes the URL a new key for the app's image cache. */
export function getPhotoUrl(projectId: string, photoRevisionId: string): string {
  return `/projects/${projectId}/photo?revision=${photoRevisionId}`;
}

export function mapProjectRow(record: ProjectRowRecord): ProjectRow {
  if (record.owner_id === null) return createTombstone(record.id);
  return {
    id: record.id,
    ownerId: record.owner_id,
    schemaVersion: record.schema_version,
    name: record.name,
    kind: record.kind,
    items: record.items,
    settings: record.settings,
    quote: record.quote ?? undefined,
    createdAt: record.created_at.toISOString(),
    updatedAt: record.updated_at.toISOString(),
    version: record.version,
    revisionId: record.revision_id,
    deleted: record.deleted_at !== null,
    purged: false,
    photoUrl: record.photo_revision_id && getPhotoUrl(record.id, record.photo_revision_id),
    sourceProjectId: record.source_project_id,
    isConflictCopy: record.is_conflict_copy,
  };
}

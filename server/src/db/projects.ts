import type { ProjectRow } from '../../../core/sync';
import type { ProjectPage } from '../endpoints/projects';
import type { Queryable, Transaction } from './pool';
import { mapProjectRow, PROJECT_COLUMNS, type ProjectRowRecord } from './projectRecord';

/** The app chooses project ids, so one is unique only together with its owner. */
export interface ProjectKey {
  ownerId: string;
  projectId: string;
}

export async function findProjectRow(
  db: Queryable,
  key: ProjectKey,
): Promise<ProjectRow | undefined> {
  const { rows } = await db.query<ProjectRowRecord>({
    name: 'findProjectRow',
    text: `SELECT ${PROJECT_COLUMNS}
           FROM (SELECT * FROM projects WHERE owner_id = $1 AND id = $2) AS project
           FULL JOIN (SELECT id FROM project_tombstones WHERE owner_id = $1 AND id = $2) AS tombstone
             USING (id)`,
    values: [key.ownerId, key.projectId],
  });
  return rows[0] && mapProjectRow(rows[0]);
}

/** The page ends at `limits.rowCount` rows, or with the row that reaches `limits.byteCount`. */
export async function findChangedRows(
  db: Queryable,
  { ownerId, since }: { ownerId: string; since: number },
  limits: { rowCount: number; byteCount: number },
): Promise<ProjectPage> {
  // One statement reads both tables from one snapshot, so a concurrent purge hides no row.
  const { rows } = await db.query<ProjectRowRecord & { cursor: string; has_more: boolean }>({
    name: 'findChangedRows',
    text: `WITH changes AS (
             (SELECT id, change_seq, content_bytes FROM projects
              WHERE owner_id = $1 AND change_seq > $2 ORDER BY change_seq LIMIT $3 + 1)
             UNION ALL
             (SELECT id, change_seq, 0 FROM project_tombstones
              WHERE owner_id = $1 AND change_seq > $2 ORDER BY change_seq LIMIT $3 + 1)
           ), page AS (
             SELECT id, change_seq AS cursor,
                    sum(content_bytes) OVER by_cursor - content_bytes AS preceding_bytes,
                    lead(change_seq) OVER by_cursor IS NOT NULL AS has_more
             FROM changes WINDOW by_cursor AS (ORDER BY change_seq)
             ORDER BY change_seq LIMIT $3
           )
           SELECT ${PROJECT_COLUMNS}, cursor, has_more
           FROM page LEFT JOIN (SELECT * FROM projects WHERE owner_id = $1) AS project USING (id)
           WHERE preceding_bytes < $4
           ORDER BY cursor`,
    values: [ownerId, since, limits.rowCount, limits.byteCount],
  });
  const lastRecord = rows.at(-1);
  return {
    projects: rows.map(mapProjectRow),
    cursor: lastRecord ? Number(lastRecord.cursor) : since,
    hasMore: lastRecord?.has_more ?? false,
  };
}

/** Stores `row` under a new `change_seq`. It leaves the project's photo as it is. */
export async function upsertProjectRow(
  transaction: Transaction,
  row: ProjectRow,
  { ownerId, now }: { ownerId: string; now: Date },
): Promise<void> {
  if (row.purged) {
    await transaction.query(
      `INSERT INTO project_tombstones (owner_id, id, change_seq)
       VALUES ($1, $2, next_change_seq($1))`,
      [ownerId, row.id],
    );
    return;
  }

  // pg would send a JavaScript array as a PostgreSQL array, not as JSON.
  const itemsJson = JSON.stringify(row.items);
  const settingsJson = JSON.stringify(row.settings);
  const quoteJson = row.quote && JSON.stringify(row.quote);
  await transaction.query({
    name: 'upsertProject',
    text: `INSERT INTO projects
             (owner_id, id, schema_version, name, kind, items, settings, quote, content_bytes,
              updated_at, deleted_at, version, revision_id, is_conflict_copy, created_at,
              source_project_id, change_seq)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
                   next_change_seq($1))
           ON CONFLICT (owner_id, id) DO UPDATE SET
             schema_version = $3, name = $4, kind = $5, items = $6, settings = $7, quote = $8,
             content_bytes = $9, updated_at = $10, deleted_at = $11, version = $12,
             revision_id = $13, is_conflict_copy = $14, change_seq = excluded.change_seq`,
    values: [
      ownerId,
      row.id,
      row.schemaVersion,
      row.name,
      row.kind,
      itemsJson,
      settingsJson,
      quoteJson,
      Buffer.byteLength(itemsJson + settingsJson + (quoteJson ?? '')),
      new Date(row.updatedAt),
      row.deleted ? now : null,
      row.version,
      row.revisionId,
      row.isConflictCopy,
      new Date(row.createdAt),
      row.sourceProjectId,
    ],
  });
}

/** Marks `revisionIds` as processed, and returns those that were not yet. */
export async function insertProcessedRevisions(
  transaction: Transaction,
  ownerId: string,
  revisionIds: string[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ revision_id: string }>({
    name: 'insertProcessedRevisions',
    text: `INSERT INTO processed_revisions (owner_id, revision_id) SELECT $1, unnest($2::uuid[])
           ON CONFLICT DO NOTHING
           RETURNING revision_id`,
    values: [ownerId, revisionIds],
  });
  return rows.map((record) => record.revision_id);
}

export async function findOwnersToPurge(db: Queryable, deletedBefore: Date): Promise<string[]> {
  const { rows } = await db.query<{ owner_id: string }>(
    'SELECT DISTINCT owner_id FROM projects WHERE deleted_at <= $1',
    [deletedBefore],
  );
  return rows.map((record) => record.owner_id);
}

export async function replaceWithTombstones(
  transaction: Transaction,
  ownerId: string,
  deletedBefore: Date,
): Promise<void> {
  await transaction.query(
    `WITH purged AS (DELETE FROM projects WHERE owner_id = $1 AND deleted_at <= $2 RETURNING id)
     INSERT INTO project_tombstones (owner_id, id, change_seq)
     SELECT $1, id, next_change_seq($1) FROM purged`,
    [ownerId, deletedBefore],
  );
}

import { randomUUID } from 'node:crypto';

import type { Queryable, Transaction } from './pool';
import { getPhotoUrl } from './projectRecord';
import type { ProjectKey } from './projects';

/** Returns undefined for a deleted project. */
export async function findPhoto(db: Queryable, key: ProjectKey): Promise<Buffer | undefined> {
  const { rows } = await db.query<{ jpeg: Buffer }>(
    `SELECT jpeg FROM project_photos JOIN projects USING (owner_id)
     WHERE owner_id = $1 AND project_id = $2 AND id = $2 AND deleted_at IS NULL`,
    [key.ownerId, key.projectId],
  );
  return rows[0]?.jpeg;
}

/** Returns the new `photoUrl`. */
export async function upsertPhoto(
  transaction: Transaction,
  key: ProjectKey,
  jpeg: Buffer,
): Promise<string> {
  await transaction.query(
    `INSERT INTO project_photos (owner_id, project_id, jpeg) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, project_id) DO UPDATE SET jpeg = $3`,
    [key.ownerId, key.projectId, jpeg],
  );
  return renewPhotoUrl(transaction, key);
}

/** Returns the target's `photoUrl`, which is null if the source has no photo. */
export async function copyPhoto(
  transaction: Transaction,
  { ownerId, projectId: sourceId }: ProjectKey,
  targetId: string,
): Promise<string | null> {
  const { rowCount } = await transaction.query(
    `INSERT INTO project_photos (owner_id, project_id, jpeg)
     SELECT owner_id, $3, jpeg FROM project_photos WHERE owner_id = $1 AND project_id = $2`,
    [ownerId, sourceId, targetId],
  );
  return rowCount === 0 ? null : renewPhotoUrl(transaction, { ownerId, projectId: targetId });
}

export async function deletePhoto(transaction: Transaction, key: ProjectKey): Promise<void> {
  await transaction.query('DELETE FROM project_photos WHERE owner_id = $1 AND project_id = $2', [
    key.ownerId,
    key.projectId,
  ]);
  await updatePhotoRevision(transaction, key, null);
}

async function renewPhotoUrl(transaction: Transaction, key: ProjectKey): Promise<string> {
  const photoRevisionId = randomUUID();
  await updatePhotoRevision(transaction, key, photoRevisionId);
  return getPhotoUrl(key.projectId, photoRevisionId);
}

/** The new `change_seq` puts the project in the next pull. Its `version` does not change. */
async function updatePhotoRevision(
  transaction: Transaction,
  key: ProjectKey,
  photoRevisionId: string | null,
) {
  await transaction.query(
    `UPDATE projects SET photo_revision_id = $3, change_seq = next_change_seq($1)
     WHERE owner_id = $1 AND id = $2`,
    [key.ownerId, key.projectId, photoRevisionId],
  );
}

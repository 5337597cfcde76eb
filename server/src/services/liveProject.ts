import type { SyncedProject } from '../../../core/sync';
import type { Queryable } from '../db/pool';
import { findProjectRow, type ProjectKey } from '../db/projects';
import { ApiError } from '../errors';

/** Throws `project_not_found` if the project is unknown, deleted or another user's. */
export async function getLiveProject(db: Queryable, key: ProjectKey): Promise<SyncedProject> {
  const row = await findProjectRow(db, key);
  if (!row || row.deleted) throw new ApiError('project_not_found');
  return row;
}

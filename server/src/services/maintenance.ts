import { getUsageMonth } from '../../../core/access';
import { addMs, DAY_MS } from '../clock';
import { deleteExpiredResetCodes } from '../db/passwordResets';
import { findOwnersToPurge, replaceWithTombstones } from '../db/projects';
import { deleteExpiredHitCounts } from '../db/rateLimits';
import { deleteExpiredSessions } from '../db/sessions';
import { deleteUsageBefore } from '../db/usage';
import { runWithUserLock } from '../db/users';
import type { Dependencies } from '../dependencies';

const DELETED_PROJECT_RETENTION_MS = 30 * DAY_MS;

/** Idempotent, so several processes may run it at once. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  await purgeDeletedProjects(dependencies);
  await deleteExpiredSessions(pool, clock.getNow());
  await deleteExpiredResetCodes(pool, clock.getNow());
  await deleteExpiredHitCounts(pool, clock.getNow());
  await deleteUsageBefore(pool, getUsageMonth(clock.getNow()));
}

async function purgeDeletedProjects({ pool, clock }: Dependencies) {
  const deletedBefore = addMs(clock.getNow(), -DELETED_PROJECT_RETENTION_MS);
  for (const ownerId of await findOwnersToPurge(pool, deletedBefore)) {
    await runWithUserLock(pool, ownerId, (transaction) =>
      replaceWithTombstones(transaction, ownerId, deletedBefore),
    );
  }
}

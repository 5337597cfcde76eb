import type { UsageCounter, UsageEvent } from '../endpoints/usage';
import { getFirstRow, type Queryable } from './pool';

/** Ignores an event whose id is already stored. */
export async function insertUsageEvents(
  db: Queryable,
  userId: string,
  events: UsageEvent[],
): Promise<void> {
  // The fixed order keeps two overlapping batches from deadlocking.
  await db.query(
    `INSERT INTO usage_events (user_id, id, kind, month)
     SELECT $1, id, kind, month FROM jsonb_to_recordset($2) AS (id uuid, kind text, month text)
     ORDER BY id
     ON CONFLICT DO NOTHING`,
    [userId, JSON.stringify(events)],
  );
}

export async function countUsage(
  db: Queryable,
  userId: string,
  month: string,
): Promise<UsageCounter> {
  const result = await db.query<{ paramEdits: number; optimizeRuns: number }>(
    `SELECT count(*) FILTER (WHERE kind = 'paramEdit')::integer AS "paramEdits",
            count(*) FILTER (WHERE kind = 'optimizeRun')::integer AS "optimizeRuns"
     FROM usage_events WHERE user_id = $1 AND month = $2`,
    [userId, month],
  );
  return { userId, month, ...getFirstRow(result) };
}

export async function deleteUsageBefore(db: Queryable, month: string): Promise<void> {
  await db.query('DELETE FROM usage_events WHERE month < $1', [month]);
}

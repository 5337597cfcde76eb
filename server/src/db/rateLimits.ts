import { getFirstRow, type Queryable } from './pool';

/** Counts a hit in the key's current window, or starts `newWindow` if that one has ended. */
export async function incrementHitCount(
  db: Queryable,
  keyHash: Buffer,
  newWindow: { startsAt: Date; expiresAt: Date },
): Promise<{ hitCount: number; expiresAt: Date }> {
  const result = await db.query<{ hit_count: number; expires_at: Date }>(
    `INSERT INTO rate_limits AS stored (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > $2 THEN stored.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
     RETURNING hit_count, expires_at`,
    [keyHash, newWindow.startsAt, newWindow.expiresAt],
  );
  const record = getFirstRow(result);
  return { hitCount: record.hit_count, expiresAt: record.expires_at };
}

export async function decrementHitCount(db: Queryable, keyHash: Buffer): Promise<void> {
  await db.query(
    'UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = $1 AND hit_count > 0',
    [keyHash],
  );
}

export async function deleteHitCount(db: Queryable, keyHash: Buffer): Promise<void> {
  await db.query('DELETE FROM rate_limits WHERE key_hash = $1', [keyHash]);
}

export async function deleteExpiredHitCounts(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
}

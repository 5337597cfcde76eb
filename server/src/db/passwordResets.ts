import type { Queryable } from './pool';

/** Replaces the user's previous code, if any. */
export async function upsertResetCode(
  db: Queryable,
  reset: { userId: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  await db.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [reset.userId, reset.codeHash, reset.expiresAt],
  );
}

export async function findResetCodeHash(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<string | undefined> {
  const { rows } = await db.query<{ code_hash: string }>(
    'SELECT code_hash FROM password_resets WHERE user_id = $1 AND expires_at > $2',
    [userId, now],
  );
  return rows[0]?.code_hash;
}

/** Returns false if a concurrent request has used or replaced the code. */
export async function consumeResetCode(
  db: Queryable,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2',
    [userId, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredResetCodes(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM password_resets WHERE expires_at <= $1', [now]);
}

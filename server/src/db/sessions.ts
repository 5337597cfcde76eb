import type { User } from '../endpoints/account';
import type { Queryable } from './pool';
import { mapUser, USER_COLUMNS, type UserRecord } from './users';

export interface ActiveSession {
  tokenHash: Buffer;
  expiresAt: Date;
  user: User;
  /** The cursor of the user's latest project change when the session was read. */
  latestCursor: number;
}

export async function insertSession(
  db: Queryable,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await db.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    session.tokenHash,
    session.userId,
    session.expiresAt,
  ]);
}

export async function findActiveSession(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<ActiveSession | undefined> {
  const { rows } = await db.query<UserRecord & { expires_at: Date; change_seq: string }>({
    name: 'findActiveSession',
    text: `SELECT ${USER_COLUMNS}, change_seq, expires_at
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  const [record] = rows;
  if (!record) return undefined;
  return {
    tokenHash,
    expiresAt: record.expires_at,
    user: mapUser(record),
    latestCursor: Number(record.change_seq),
  };
}

export async function updateSessionExpiry(
  db: Queryable,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function deleteSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

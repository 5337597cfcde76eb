import type { IdentityProvider, SignInMethod } from '../../../core/accounts';
import type { Unit } from '../../../core/types';
import type { User } from '../endpoints/account';
import { ApiError } from '../errors';
import { runTransaction, type Pool, type Queryable, type Transaction } from './pool';

export interface UserRecord {
  id: string;
  email: string;
  default_unit: Unit;
  sign_in_method: SignInMethod;
  created_at: Date;
}

export const USER_COLUMNS = 'id, email, default_unit, sign_in_method, created_at';

/** A user with the secret that no response may contain. */
export interface Account {
  user: User;
  /** null for a platform sign-in. */
  passwordHash: string | null;
}

interface NewUser {
  email: string;
  defaultUnit?: Unit;
  signInMethod: SignInMethod;
  passwordHash?: string;
  providerSubject?: string;
  createdAt: Date;
}

export function mapUser(record: UserRecord): User {
  return {
    id: record.id,
    email: record.email,
    defaultUnit: record.default_unit,
    signInMethod: record.sign_in_method,
    createdAt: record.created_at.toISOString(),
  };
}

/** Returns undefined if the e-mail address or the platform identity is taken. */
export async function insertUser(db: Queryable, user: NewUser): Promise<User | undefined> {
  const { email, defaultUnit = 'mm', signInMethod, passwordHash, providerSubject } = user;
  const { rows } = await db.query<UserRecord>(
    `INSERT INTO users
       (email, default_unit, sign_in_method, password_hash, provider_subject, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, defaultUnit, signInMethod, passwordHash, providerSubject, user.createdAt],
  );
  return rows[0] && mapUser(rows[0]);
}

export async function findAccountByEmail(
  db: Queryable,
  email: string,
): Promise<Account | undefined> {
  const { rows } = await db.query<UserRecord & { password_hash: string | null }>(
    `SELECT ${USER_COLUMNS}, password_hash FROM users WHERE email = $1`,
    [email],
  );
  return rows[0] && { user: mapUser(rows[0]), passwordHash: rows[0].password_hash };
}

export async function findUserByIdentity(
  db: Queryable,
  provider: IdentityProvider,
  subject: string,
): Promise<User | undefined> {
  const { rows } = await db.query<UserRecord>(
    `SELECT ${USER_COLUMNS} FROM users WHERE sign_in_method = $1 AND provider_subject = $2`,
    [provider, subject],
  );
  return rows[0] && mapUser(rows[0]);
}

export async function updateDefaultUnit(db: Queryable, userId: string, unit: Unit): Promise<void> {
  await db.query('UPDATE users SET default_unit = $2 WHERE id = $1', [userId, unit]);
}

export async function updatePasswordHash(
  db: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** Foreign keys cascade the deletion to every record of the user. */
export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** Runs `callback` in a transaction that excludes every other writer of the user's projects. */
export function runWithUserLock<T>(
  pool: Pool,
  userId: string,
  callback: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return runTransaction(pool, async (transaction) => {
    const { rowCount } = await transaction.query({
      name: 'lockUser',
      text: 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
      values: [userId],
    });
    // The account was deleted after the request was authenticated.
    if (rowCount === 0) throw new ApiError('unauthenticated');
    return callback(transaction);
  });
}

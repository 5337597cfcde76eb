import { randomBytes } from 'node:crypto';

import { addMs, DAY_MS } from '../clock';
import {
  deleteSession,
  findActiveSession,
  insertSession,
  updateSessionExpiry,
  type ActiveSession,
} from '../db/sessions';
import type { Dependencies } from '../dependencies';
import type { User } from '../endpoints/account';
import type { Session } from '../endpoints/auth';
import { ApiError } from '../errors';
import { computeSha256 } from './sha256';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry slides at most this often, so that most requests write nothing. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export async function startSession({ pool, clock }: Dependencies, user: User): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(pool, {
    tokenHash: computeSha256(token),
    userId: user.id,
    expiresAt: addMs(clock.getNow(), SESSION_LIFETIME_MS),
  });
  return { token, user };
}

export async function resumeSession(
  { pool, clock }: Dependencies,
  token: string,
): Promise<ActiveSession> {
  const now = clock.getNow();
  const session = await findActiveSession(pool, computeSha256(token), now);
  if (!session) throw new ApiError('unauthenticated');

  const expiresAt = addMs(now, SESSION_LIFETIME_MS);
  if (expiresAt >= addMs(session.expiresAt, RENEWAL_INTERVAL_MS)) {
    await updateSessionExpiry(pool, session.tokenHash, expiresAt);
  }
  return session;
}

export function endSession({ pool }: Dependencies, session: ActiveSession): Promise<void> {
  return deleteSession(pool, session.tokenHash);
}

import { randomInt } from 'node:crypto';

import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '../../../core/accounts';
import { addMs, MINUTE_MS } from '../clock';
import { consumeResetCode, findResetCodeHash, upsertResetCode } from '../db/passwordResets';
import { deleteUserSessions } from '../db/sessions';
import { findAccountByEmail, runWithUserLock, updatePasswordHash } from '../db/users';
import type { Dependencies } from '../dependencies';
import type { ConfirmPasswordResetRequest, Session } from '../endpoints/auth';
import { ApiError } from '../errors';
import { createPlatformReminderMail, createResetCodeMail } from './mailTemplates';
import { startSession } from './sessions';

export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  const { pool, clock, mailer, passwordHasher, logger } = dependencies;
  // The hash comes first and the mail is not awaited, so that neither the response nor its
  // timing reveals whether the address has an account.
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = await passwordHasher.hashPassword(code);
  const account = await findAccountByEmail(pool, email);
  if (!account) return;

  const { id: userId, signInMethod } = account.user;
  const logFailure = (err: unknown) => logger.error({ err }, 'password reset mail failed');
  if (signInMethod !== 'password') {
    mailer.sendMail(createPlatformReminderMail(email, signInMethod)).catch(logFailure);
    return;
  }

  const expiresAt = addMs(clock.getNow(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await upsertResetCode(pool, { userId, codeHash, expiresAt });
  mailer.sendMail(createResetCodeMail(email, code)).catch(logFailure);
}

export async function confirmPasswordReset(
  dependencies: Dependencies,
  { email, code, password }: ConfirmPasswordResetRequest,
): Promise<Session> {
  const { pool, clock, passwordHasher } = dependencies;
  const user = (await findAccountByEmail(pool, email))?.user;
  const codeHash = user && (await findResetCodeHash(pool, user.id, clock.getNow()));
  const isValid = await passwordHasher.verifyPassword(code, codeHash);
  if (!user || !codeHash || !isValid) throw new ApiError('invalid_reset_code');

  const passwordHash = await passwordHasher.hashPassword(password);
  await runWithUserLock(pool, user.id, async (transaction) => {
    const isConsumed = await consumeResetCode(transaction, user.id, codeHash);
    if (!isConsumed) throw new ApiError('invalid_reset_code');
    await updatePasswordHash(transaction, user.id, passwordHash);
    await deleteUserSessions(transaction, user.id);
  });
  return startSession(dependencies, user);
}

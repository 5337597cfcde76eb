import type { Unit } from '../../../core/types';
import { deleteUser, findUserByIdentity, updateDefaultUnit } from '../db/users';
import type { Dependencies } from '../dependencies';
import type { DeleteAccountRequest, PlatformCredential, User } from '../endpoints/account';
import { ApiError } from '../errors';
import { findUserByPassword, verifyIdentity } from './auth';

export async function changeDefaultUnit(
  { pool }: Dependencies,
  user: User,
  defaultUnit: Unit,
): Promise<User> {
  await updateDefaultUnit(pool, user.id, defaultUnit);
  return { ...user, defaultUnit };
}

/** A session token is not enough: it takes the password or a fresh platform sign-in. */
export function deleteAccount(
  dependencies: Dependencies,
  user: User,
  request: DeleteAccountRequest,
): Promise<void> {
  return user.signInMethod === 'password'
    ? deletePasswordAccount(dependencies, user, request.password)
    : deletePlatformAccount(dependencies, user, request.platform);
}

async function deletePasswordAccount(
  dependencies: Dependencies,
  { id, email }: User,
  password?: string,
) {
  const confirmedUser = password && (await findUserByPassword(dependencies, { email, password }));
  if (!confirmedUser) throw new ApiError('wrong_password');
  await deleteUser(dependencies.pool, id);
}

async function deletePlatformAccount(
  dependencies: Dependencies,
  user: User,
  credential?: PlatformCredential,
) {
  const { pool, identityVerifier, logger } = dependencies;
  if (!credential) throw new ApiError('wrong_identity');
  const identity = await verifyIdentity(dependencies, credential);
  const confirmedUser =
    identity && (await findUserByIdentity(pool, credential.provider, identity.subject));
  if (confirmedUser?.id !== user.id) throw new ApiError('wrong_identity');

  await deleteUser(pool, user.id);
  // An outage at the provider must not keep the user from deleting their data.
  await identityVerifier.revokeCredential(credential).catch((err: unknown) => {
    logger.error({ err, provider: credential.provider }, 'token revocation failed');
  });
}

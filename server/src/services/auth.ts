import { findAccountByEmail, findUserByIdentity, insertUser } from '../db/users';
import type { Dependencies } from '../dependencies';
import type { PlatformCredential, User } from '../endpoints/account';
import type { LoginRequest, PlatformLoginRequest, Session, SignUpRequest } from '../endpoints/auth';
import { ApiError } from '../errors';
import type { Identity } from './identityVerifier';
import { startSession } from './sessions';

export async function signUp(dependencies: Dependencies, request: SignUpRequest): Promise<Session> {
  const { pool, clock, passwordHasher } = dependencies;
  const user = await insertUser(pool, {
    email: request.email,
    defaultUnit: request.defaultUnit,
    signInMethod: 'password',
    passwordHash: await passwordHasher.hashPassword(request.password),
    createdAt: clock.getNow(),
  });
  if (!user) throw new ApiError('email_taken');
  return startSession(dependencies, user);
}

export async function logIn(dependencies: Dependencies, request: LoginRequest): Promise<Session> {
  const user = await findUserByPassword(dependencies, request);
  if (!user) throw new ApiError('invalid_credentials');
  return startSession(dependencies, user);
}

/** The identity is `(provider, subject)`. An equal e-mail address never links two accounts. */
export async function logInWithPlatform(
  dependencies: Dependencies,
  request: PlatformLoginRequest,
): Promise<Session> {
  const { pool, clock } = dependencies;
  const identity = await verifyIdentity(dependencies, request);
  if (!identity) throw new ApiError('invalid_id_token');

  if (identity.email) {
    // Inserts nothing for a returning user, or if another account has the address.
    await insertUser(pool, {
      email: identity.email,
      defaultUnit: request.defaultUnit,
      signInMethod: request.provider,
      providerSubject: identity.subject,
      createdAt: clock.getNow(),
    });
  }
  const user = await findUserByIdentity(pool, request.provider, identity.subject);
  if (!user) throw new ApiError(identity.email ? 'sign_in_method_mismatch' : 'invalid_id_token');
  return startSession(dependencies, user);
}

export async function findUserByPassword(
  { pool, passwordHasher }: Dependencies,
  { email, password }: LoginRequest,
): Promise<User | undefined> {
  const account = await findAccountByEmail(pool, email);
  const isValid = await passwordHasher.verifyPassword(password, account?.passwordHash);
  return isValid ? account?.user : undefined;
}

export async function verifyIdentity(
  { identityVerifier }: Dependencies,
  credential: PlatformCredential,
): Promise<Identity | null> {
  if (!identityVerifier.providers.includes(credential.provider)) {
    throw new ApiError('provider_not_configured');
  }
  return identityVerifier.verifyCredential(credential);
}

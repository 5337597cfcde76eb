import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';

import type { Config } from '../config';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 3000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Exchanges the code of a fresh sign-in for a refresh token and revokes it. None is stored. */
export async function revokeAppleToken(
  config: Config,
  authorizationCode: string,
  fetchUrl: typeof fetch,
): Promise<void> {
  const clientFields = await createClientFields(config);

  async function postForm(path: string, fields: Record<string, string>) {
    const response = await fetchUrl(`${APPLE_ORIGIN}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...clientFields, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple's ${path} returned status ${response.status}`);
    return response;
  }

  const response = await postForm('/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  const token = tokenResponseSchema.parse(await response.json()).refresh_token;
  await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
}

async function createClientFields(config: Config) {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
    throw new Error('the APPLE_* variables must be set to revoke an Apple token');
  }
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuer(APPLE_TEAM_ID)
    .setSubject(APPLE_CLIENT_ID)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
  return { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
}

import { createHash } from 'node:crypto';

import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';

import { createIdentityVerifier } from '../src/services/identityVerifier';

const providerKeys = await generateKeyPair('RS256');
const developerKeys = await generateKeyPair('ES256', { extractable: true });

const config = {
  GOOGLE_CLIENT_IDS: ['web-client', 'ios-client'],
  APPLE_CLIENT_ID: 'app.kerfbench',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: await exportPKCS8(developerKeys.privateKey),
};
const fetchKeySet = async () => Response.json({ keys: [await exportJWK(providerKeys.publicKey)] });
const verifier = createIdentityVerifier(config, fetchKeySet);

const nowSeconds = Math.floor(Date.now() / 1000);
const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'ios-client',
  sub: 'subject-1',
  email: 'Maker@example.test',
  email_verified: true,
  iat: nowSeconds,
  exp: nowSeconds + 3600,
};

function signToken(overrides = {}, privateKey = providerKeys.privateKey) {
  return new SignJWT({ ...GOOGLE_CLAIMS, ...overrides })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

it('lists only the providers that have a client id', () => {
  expect(
    createIdentityVerifier({ GOOGLE_CLIENT_IDS: ['web-client'] }, fetchKeySet).providers,
  ).toEqual(['google']);
});

describe('Google', () => {
  const verifyToken = (idToken) => verifier.verifyCredential({ provider: 'google', idToken });

  it('returns the subject and the lower-cased address', async () => {
    expect(await verifyToken(await signToken())).toEqual({
      subject: 'subject-1',
      email: 'maker@example.test',
    });
  });

  it('omits an unverified address', async () => {
    expect(await verifyToken(await signToken({ email_verified: false }))).toEqual({
      subject: 'subject-1',
    });
  });

  it.each([
    ['another issuer', { iss: 'https://example.test' }],
    ['another audience', { aud: 'other-app' }],
    ['an expiry in the past', { exp: nowSeconds - 120 }],
    ['an age of two hours', { iat: nowSeconds - 7200 }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_title, overrides) => {
    expect(await verifyToken(await signToken(overrides))).toBeNull();
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect(await verifyToken(await signToken({}, privateKey))).toBeNull();
  });

  it('refuses an unsigned token', async () => {
    expect(await verifyToken(new UnsecuredJWT(GOOGLE_CLAIMS).encode())).toBeNull();
  });

  it('rejects when the key set is unavailable', async () => {
    const { verifyCredential } = createIdentityVerifier(
      config,
      async () => new Response(null, { status: 503 }),
    );
    await expect(
      verifyCredential({ provider: 'google', idToken: await signToken() }),
    ).rejects.toThrow('JSON Web Key Set');
  });
});

describe('Apple', async () => {
  const nonceClaim = createHash('sha256').update('raw-nonce').digest('hex');
  const idToken = await signToken({
    iss: 'https://appleid.apple.com',
    aud: 'app.kerfbench',
    email_verified: 'true',
    nonce: nonceClaim,
  });

  it('accepts the nonce whose hash is in the token', async () => {
    const identity = await verifier.verifyCredential({
      provider: 'apple',
      idToken,
      nonce: 'raw-nonce',
    });
    expect(identity).toEqual({ subject: 'subject-1', email: 'maker@example.test' });
  });

  it.each([undefined, 'other-nonce', nonceClaim])('refuses the nonce %s', async (nonce) => {
    expect(await verifier.verifyCredential({ provider: 'apple', idToken, nonce })).toBeNull();
  });

  async function recordRevocationRequests() {
    const fetchUrl = vi.fn(async () => Response.json({ refresh_token: 'refresh-1' }));
    const credential = { provider: 'apple', idToken, authorizationCode: 'code-1' };
    await createIdentityVerifier(config, fetchUrl).revokeCredential(credential);
    return fetchUrl.mock.calls.map(([url, { body }]) => ({ url, ...Object.fromEntries(body) }));
  }

  it('exchanges the authorization code and revokes the refresh token', async () => {
    expect(await recordRevocationRequests()).toMatchObject([
      {
        url: 'https://appleid.apple.com/auth/token',
        grant_type: 'authorization_code',
        code: 'code-1',
      },
      {
        url: 'https://appleid.apple.com/auth/revoke',
        token: 'refresh-1',
        client_id: 'app.kerfbench',
      },
    ]);
  });

  it("signs the client secret with the developer's key", async () => {
    const [request] = await recordRevocationRequests();
    expect(await jwtVerify(request.client_secret, developerKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.kerfbench', aud: 'https://appleid.apple.com' },
    });
  });
});

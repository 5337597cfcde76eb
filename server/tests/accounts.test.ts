import supertest from 'supertest';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../src/clock';
import { createClient, describeError, signInWithPlatform, signUp } from './support/apiClient';
import { findTablesContaining, listTables } from './support/databaseCatalog';
import {
  createCredential,
  createEmail,
  createReceipt,
  createRevision,
  createUsageEvent,
  PASSWORD,
} from './support/fixtures';
import { setUpTestServer } from './support/setUpTestServer';

const server = await setUpTestServer();
const guest = createClient(server);

async function requestResetCode(email) {
  await guest.post('/auth/password-reset', { email });
  return server.readResetCode(email);
}

function confirmReset(email, code) {
  return guest.post('/auth/password-reset/confirm', { email, code, password: 'new password' });
}

it('stores no token, password or reset code in clear text', async () => {
  const { token, user } = await signUp(server);
  const code = await requestResetCode(user.email);
  for (const secret of [token, Buffer.from(token).toString('hex'), PASSWORD, code]) {
    expect(await findTablesContaining(server.pool, secret)).toEqual([]);
  }
});

describe('sessions', () => {
  it('expire after 90 days without use', async () => {
    const maker = await signUp(server);
    server.clock.advanceBy(90 * DAY_MS);
    expect((await maker.get('/account')).status).toBe(401);
  });

  it('are extended by use', async () => {
    const maker = await signUp(server);
    server.clock.advanceBy(89 * DAY_MS);
    await maker.get('/account');
    server.clock.advanceBy(89 * DAY_MS);
    expect((await maker.get('/account')).status).toBe(200);
  });
});

describe('password reset', () => {
  it('refuses a code after 15 minutes', async () => {
    const { email } = (await signUp(server)).user;
    const code = await requestResetCode(email);
    server.clock.advanceBy(15 * MINUTE_MS);
    expect(await confirmReset(email, code)).toMatchObject(describeError(400, 'invalid_reset_code'));
  });

  it('refuses a code that a newer one replaced', async () => {
    const { email } = (await signUp(server)).user;
    const firstCode = await requestResetCode(email);
    await requestResetCode(email);
    expect((await confirmReset(email, firstCode)).status).toBe(400);
  });

  it('refuses even a new code after five wrong attempts', async () => {
    const { email } = (await signUp(server)).user;
    await Promise.all(Array.from({ length: 5 }, () => confirmReset(email, '00000000')));
    const response = await confirmReset(email, await requestResetCode(email));
    expect(response).toMatchObject(describeError(429, 'rate_limited'));
  });

  it('mails a platform account its provider instead of a code', async () => {
    const { email } = (await signInWithPlatform(server, createCredential())).user;
    await guest.post('/auth/password-reset', { email });
    expect((await server.readMail(email)).text).toMatch(/^\D*sign in with Google\D*$/);
  });

  it('returns 204 when the mail server fails, as for an unknown address', async () => {
    const { email } = (await signUp(server)).user;
    const mailer = { sendMail: () => Promise.reject(new Error('connection refused')) };
    const client = createClient({ baseUrl: await server.startInstance({ mailer }) });
    expect((await client.post('/auth/password-reset', { email })).status).toBe(204);
  });
});

describe('identity providers', () => {
  async function startWithVerifier(overrides) {
    const identityVerifier = { ...server.dependencies.identityVerifier, ...overrides };
    return { baseUrl: await server.startInstance({ identityVerifier }) };
  }

  it('returns 400 for a provider that is not configured', async () => {
    const client = createClient(await startWithVerifier({ providers: ['apple'] }));
    const response = await client.post('/auth/platform', createCredential({ provider: 'google' }));
    expect(response).toMatchObject(describeError(400, 'provider_not_configured'));
  });

  it('revokes the credential when the account is deleted', async () => {
    const revokeCredential = vi.fn().mockResolvedValue(undefined);
    const platform = { ...createCredential({ provider: 'apple' }), authorizationCode: 'code' };
    const maker = await signInWithPlatform(await startWithVerifier({ revokeCredential }), platform);
    await maker.delete('/account', { platform });
    expect(revokeCredential).toHaveBeenCalledExactlyOnceWith(platform);
  });

  it('deletes the account when revocation fails', async () => {
    const revokeCredential = () => Promise.reject(new Error('timeout'));
    const platform = createCredential({ provider: 'apple' });
    const maker = await signInWithPlatform(await startWithVerifier({ revokeCredential }), platform);
    expect((await maker.delete('/account', { platform })).status).toBe(204);
  });
});

describe('account deletion', () => {
  const TABLES_WITHOUT_USER_DATA = ['migrations', 'rate_limits'];

  async function createAccountWithAllRecords() {
    const maker = await signUp(server);
    const { project } = await maker.shareProject();
    await maker.uploadPhoto(project.id);
    await maker.deleteProject(crypto.randomUUID(), createRevision());
    await maker.post('/entitlement', { receipt: createReceipt() });
    await maker.post('/usage', { events: [createUsageEvent()] });
    await requestResetCode(maker.user.email);
    return maker;
  }

  it('is tested on an account that has a row in every table', async () => {
    const { user } = await createAccountWithAllRecords();
    const tables = await findTablesContaining(server.pool, user.id);
    expect([...tables, ...TABLES_WITHOUT_USER_DATA].sort()).toEqual(await listTables(server.pool));
  });

  it("leaves the user's id and address in no table", async () => {
    const maker = await createAccountWithAllRecords();
    await maker.delete('/account', { password: PASSWORD });
    expect(await findTablesContaining(server.pool, maker.user.id)).toEqual([]);
    expect(await findTablesContaining(server.pool, maker.user.email)).toEqual([]);
  });
});

describe('rate limits', () => {
  beforeEach(async () => {
    await server.pool.query('DELETE FROM rate_limits');
  });

  async function startWithConfig(overrides) {
    return supertest(
      await server.startInstance({ config: { ...server.dependencies.config, ...overrides } }),
    );
  }
  const logIn = (api, email = createEmail()) =>
    api.post('/auth/login').send({ email, password: PASSWORD });

  it('count the requests of one IP address across instances', async () => {
    await logIn(await startWithConfig({ RATE_LIMIT_PER_IP: 1 }));
    const response = await logIn(await startWithConfig({ RATE_LIMIT_PER_IP: 1 }));
    expect(response).toMatchObject(describeError(429, 'rate_limited'));
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('end after 15 minutes', async () => {
    const api = await startWithConfig({ RATE_LIMIT_PER_IP: 1 });
    await logIn(api);
    server.clock.advanceBy(15 * MINUTE_MS);
    expect((await logIn(api)).status).toBe(401);
  });

  it('count failed logins per e-mail address, in any spelling', async () => {
    const api = await startWithConfig({ RATE_LIMIT_PER_EMAIL: 1 });
    await logIn(api, 'target@example.test');
    expect((await logIn(api, ' TARGET@example.test')).status).toBe(429);
    expect((await logIn(api, 'other@example.test')).status).toBe(401);
  });

  it.each([
    { TRUST_PROXY_HOPS: 0, expectedStatus: 429 },
    { TRUST_PROXY_HOPS: 1, expectedStatus: 401 },
  ])(
    'answer a new X-Forwarded-For with $expectedStatus at $TRUST_PROXY_HOPS trusted hops',
    async ({ TRUST_PROXY_HOPS, expectedStatus }) => {
      const api = await startWithConfig({ RATE_LIMIT_PER_IP: 1, TRUST_PROXY_HOPS });
      await logIn(api).set('X-Forwarded-For', '192.0.2.1');
      expect((await logIn(api).set('X-Forwarded-For', '192.0.2.2')).status).toBe(expectedStatus);
    },
  );
});

describe('receipts', () => {
  it.each([
    ['no store is connected', null],
    ['the store is unreachable', { verifyReceipt: () => Promise.reject(new Error('timeout')) }],
  ])('get 503 when %s', async (_title, purchaseVerifier) => {
    const maker = await signUp({ baseUrl: await server.startInstance({ purchaseVerifier }) });
    const response = await maker.post('/entitlement', { receipt: createReceipt() });
    expect(response).toMatchObject(describeError(503, 'store_unavailable'));
  });
});

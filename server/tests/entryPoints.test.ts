import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../dev/database';
import { TEST_LOGINS } from '../dev/seed';
import { startServerProcess } from '../dev/serverProcess';
import { startSmtpServer } from '../dev/smtpServer';
import { createClient, signUp } from './support/apiClient';
import { createCredential, createEmail, createReceipt, PASSWORD } from './support/fixtures';

function runNode(nodeArguments, environment = {}) {
  return promisify(execFile)(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
  });
}

describe('production build', () => {
  let database;
  let smtpServer;
  let environment;
  let server;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    smtpServer = await startSmtpServer(() => undefined);
    environment = {
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: createEmail(),
    };
    await runNode(['--import=tsx', 'scripts/build.ts']);
    await runNode(['dist/commands/migrate.js'], environment);
    server = await startServerProcess(['dist/index.js'], environment);
  });

  afterAll(async () => {
    await server?.stop();
    await Promise.all([smtpServer.close(), database.drop()]);
  });

  it('signs up a user and stores a project', async () => {
    const maker = await signUp(server);
    await maker.createProject();
    expect(await maker.listLiveNames()).toEqual(['Kitchen']);
  });

  it('serves the client viewer with headers that keep the link private', async () => {
    const { status, headers } = await fetch(`${server.baseUrl}/view`);
    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    });
  });

  it('restricts the client viewer to its own origin, without requiring HTTPS', async () => {
    const { headers } = await fetch(`${server.baseUrl}/view`);
    expect(headers.get('Content-Security-Policy')).toBe(
      "default-src 'self';object-src 'none';base-uri 'none';form-action 'none';frame-ancestors 'none'",
    );
  });

  it("serves the client viewer's script compressed", async () => {
    const { headers } = await fetch(`${server.baseUrl}/view/main.js`);
    expect(headers.get('Content-Encoding')).toMatch(/^(br|gzip)$/);
  });

  it("redirects /view/ to /view, where the page's relative URLs resolve", async () => {
    expect((await fetch(`${server.baseUrl}/view/`)).url).toBe(`${server.baseUrl}/view`);
  });

  it('contains only server/src and core', async () => {
    const { sources } = JSON.parse(await readFile('dist/index.js.map', 'utf8'));
    expect(sources.filter((path) => !/^\.\.\/(src|\.\.\/core)\//.test(path))).toEqual([]);
  });

  // In a checkout, the app's node_modules would hide a missing dependency.
  it("imports only the server's own dependencies", async () => {
    const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
    const bundle = await readFile('dist/index.js', 'utf8');
    const packageNames = bundle.match(/(?<= from ")(?!node:)[^"]+(?=";$)/gm);
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
  });

  it('refuses a stand-in ID token', async () => {
    const maker = await signUp(server);
    expect((await maker.post('/auth/platform', createCredential())).status).toBe(400);
  });

  it('refuses a stand-in receipt', async () => {
    const maker = await signUp(server);
    expect((await maker.post('/entitlement', { receipt: createReceipt() })).status).toBe(503);
  });

  it('grants Pro by command', async () => {
    const maker = await signUp(server);
    await runNode(['dist/commands/grantPro.js', maker.user.email, '30'], environment);
    expect((await maker.get('/entitlement')).body).toMatchObject({ isPro: true, productId: null });
  });

  it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
    const { baseUrl, stop } = await startServerProcess(['dist/index.js'], environment);
    onTestFinished(async () => void (await stop()));
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = createRequest(`${baseUrl}/auth/signup`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = stop();
    request.end(JSON.stringify({ email: createEmail(), password: PASSWORD }));
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});

describe('dev entry', () => {
  const DEV_ENTRY = ['--import=tsx', 'dev/index.ts'];

  it('creates a missing database and seeds the test logins', async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
    const server = await startServerProcess(DEV_ENTRY, { DATABASE_URL: database.url });
    onTestFinished(() => server.stop().then(database.drop));

    for (const { tier, email, password } of TEST_LOGINS) {
      const { token } = (await createClient(server).post('/auth/login', { email, password })).body;
      const maker = createClient(server, token);
      expect((await maker.get('/entitlement')).body.isPro).toBe(tier === 'Pro');
      expect(await maker.listLiveNames()).not.toEqual([]);
    }
  });

  it('exits with one line that names DATABASE_URL when no database answers', async () => {
    const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());

    const DATABASE_URL = `postgres://127.0.0.1:${listener.address().port}/kerfbench`;
    await expect(runNode(DEV_ENTRY, { DATABASE_URL })).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^.*Start PostgreSQL, or set DATABASE_URL.*\n$/),
    });
  });
});

import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createPool } from '../src/db/pool';
import { endpoints } from '../src/endpoints';
import { createLogger } from '../src/logger';
import { createRoutes } from '../src/routes';
import { createClient, describeError, signUp } from './support/apiClient';
import { createItem, createSaveRequest } from './support/fixtures';
import { setUpTestServer } from './support/setUpTestServer';

const server = await setUpTestServer();
const api = supertest(server.baseUrl);
const maker = await signUp(server);

it('has exactly one route for each endpoint of the OpenAPI file', () => {
  const routedEndpoints = createRoutes(server.dependencies).map(({ endpoint }) => endpoint);
  expect(routedEndpoints).toHaveLength(Object.keys(endpoints).length);
  expect(routedEndpoints).toEqual(expect.arrayContaining(Object.values(endpoints)));
});

it('forbids caching of responses', async () => {
  const response = await api.get('/account').auth(maker.token, { type: 'bearer' });
  expect(response.headers['cache-control']).toBe('no-store');
});

it('logs the route pattern and nothing of the URL, headers or body', async () => {
  const entries = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  const baseUrl = await server.startInstance({ logger });
  const projectId = randomUUID();
  await createClient({ baseUrl }, maker.token).saveProject(projectId, createSaveRequest());

  await expect
    .poll(() => entries)
    .toMatchObject([{ method: 'PUT', route: '/projects/:id', status: 200 }]);
  expect(JSON.stringify(entries)).not.toMatch(new RegExp(`${maker.token}|${projectId}|Kitchen`));
});

describe('errors', () => {
  it('returns 404 for an unknown route', async () => {
    const { status, body } = await api.get('/unknown');
    expect(status).toBe(404);
    expect(body).toEqual({ code: 'route_not_found', message: expect.any(String) });
  });

  it.each(['{"email":', 'null', '[]'])('returns 400 for the JSON body %s', async (text) => {
    const response = await api.post('/auth/login').type('json').send(text);
    expect(response).toMatchObject(describeError(400, 'invalid_request'));
  });

  it('names the first missing field when there is no body', async () => {
    expect((await api.post('/auth/signup')).body.message).toBe('Enter your e-mail address.');
  });

  it('names the path of an invalid field', async () => {
    const { message } = await maker.createProject({ items: [createItem({ rotationY: 999 })] });
    expect(message).toMatch(/^items\.0\.rotationY: .*360/);
  });

  it('returns 413 for an oversize body', async () => {
    const request = createSaveRequest(null, { name: 'a'.repeat(2_000_000) });
    expect(await maker.saveProject(randomUUID(), request)).toMatchObject(
      describeError(413, 'body_too_large'),
    );
  });

  it.each([
    '/projects?since=yesterday',
    '/projects?since=-1',
    '/projects?since=1e30',
    '/projects/not-a-uuid/photo',
    '/projects/%E0%A4%A/photo',
  ])('returns 400 for GET %s', async (url) => {
    expect(await maker.get(url)).toMatchObject(describeError(400, 'invalid_request'));
  });
});

describe('with an unusable database', async () => {
  const pool = createPool(server.dependencies.config, server.dependencies.logger);
  await pool.end();
  const client = createClient({ baseUrl: await server.startInstance({ pool }) }, maker.token);

  it('returns 503 from the health route', async () => {
    expect(await client.get('/health')).toMatchObject(describeError(503, 'database_unavailable'));
  });

  it('returns 500 without the cause, and not 401', async () => {
    expect(await client.get('/account')).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
    });
  });
});

import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY_MS } from '../src/clock';
import { endpoints } from '../src/endpoints';
import { signUp } from './support/apiClient';
import { findTablesContaining } from './support/databaseCatalog';
import { createItems, createRevision, createSaveRequest } from './support/fixtures';
import { setUpTestServer } from './support/setUpTestServer';

const server = await setUpTestServer();

function createProjects(maker, projectCount, overrides = {}) {
  return Promise.all(Array.from({ length: projectCount }, () => maker.createProject(overrides)));
}

describe('pull', () => {
  async function pullPageSizes(maker) {
    const pageSizes = [];
    let page = { cursor: 0, hasMore: true, projects: [] };
    while (page.hasMore) {
      page = await maker.pullProjects(page.cursor);
      pageSizes.push(page.projects.length);
    }
    return pageSizes;
  }

  it('returns exactly the fields of the OpenAPI schema', async () => {
    const maker = await signUp(server);
    await maker.createProject();
    await maker.deleteProject(randomUUID(), createRevision());
    const page = await maker.pullProjects();
    expect(endpoints.pullProjects.response.parse(page)).toEqual(page);
  });

  it('ends a page at 200 rows', async () => {
    const maker = await signUp(server);
    await createProjects(maker, 201);
    expect(await pullPageSizes(maker)).toEqual([200, 1]);
  });

  it('ends a page with the row that reaches 250 KB', async () => {
    const maker = await signUp(server);
    // 500 items are about 190 KB.
    await createProjects(maker, 3, { items: createItems(500) });
    expect(await pullPageSizes(maker)).toEqual([2, 1]);
  });

  it('skips no row that is written while it runs', async () => {
    const maker = await signUp(server);
    const pulledIds = [];
    let cursor = 0;
    async function pullNextPage() {
      const page = await maker.pullProjects(cursor);
      pulledIds.push(...page.projects.map(({ id }) => id));
      cursor = page.cursor;
    }

    let isWriting = true;
    const writes = createProjects(maker, 40).finally(() => (isWriting = false));
    while (isWriting) await pullNextPage();
    await pullNextPage();
    expect(pulledIds.sort()).toEqual((await writes).map(({ id }) => id).sort());
  });
});

describe('purge', () => {
  async function purgeAfter(durationMs) {
    const maker = await signUp(server);
    const project = await maker.createProject({ updatedAt: '2020-01-01T00:00:00Z' });
    await maker.uploadPhoto(project.id);
    await maker.deleteProject(
      project.id,
      createRevision(project, { updatedAt: '2020-01-02T00:00:00Z' }),
    );
    server.clock.advanceBy(durationMs);
    await Promise.all([server.runMaintenance(), server.runMaintenance()]);
    return findTablesContaining(server.pool, project.id);
  }

  it('keeps a project for 30 days after the server received its deletion', async () => {
    expect(await purgeAfter(30 * DAY_MS - 1)).toEqual(['project_photos', 'projects']);
  });

  it('leaves only a tombstone after 30 days', async () => {
    expect(await purgeAfter(30 * DAY_MS)).toEqual(['project_tombstones']);
  });
});

describe('after PostgreSQL drops the connections', () => {
  const OTHER_CONNECTIONS = `FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

  async function connectDirectly() {
    const client = new pg.Client(server.dependencies.config.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    return client;
  }

  it('serves requests again', async () => {
    const maker = await signUp(server);
    const admin = await connectDirectly();
    await admin.query(`SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS}`);
    await expect.poll(() => server.pool.totalCount).toBe(0);
    expect((await maker.get('/account')).status).toBe(200);
  });

  it('fails a save in mid-transaction and accepts its retry', async () => {
    const maker = await signUp(server);
    const [id, request] = [randomUUID(), createSaveRequest()];
    const admin = await connectDirectly();
    // The lock stops the save after it has recorded its revision and before it writes the row.
    await admin.query('BEGIN; LOCK TABLE projects IN SHARE MODE');
    const interruptedSave = maker.saveProject(id, request);
    const waitingLocks =
      "SELECT FROM pg_locks WHERE relation = 'projects'::regclass AND NOT granted";
    await expect.poll(() => admin.query(waitingLocks)).toMatchObject({ rowCount: 1 });

    await admin.query(`SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS}`);
    expect((await interruptedSave).status).toBe(500);
    await admin.query('COMMIT');
    await expect.poll(() => server.pool.totalCount).toBe(0);

    await maker.saveProject(id, request);
    expect(await maker.listLiveNames()).toEqual(['Kitchen']);
  });
});

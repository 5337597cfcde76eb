import { randomUUID } from 'node:crypto';

import { createApi } from '@/services/api/api';

import type { ProjectRow, SyncedProject } from '../../../core/sync';
import type { TestServer } from '../support/testServer';
import { createOracle } from './oracle';
import { createRandom } from './random';
import { fetchWholeResponse, launchDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One new account, its devices, and the network between them and `server`. */
export async function createWorld(server: TestServer, seed: number) {
  const { baseUrl } = server;
  const random = createRandom(seed);
  const oracle = createOracle();
  const counts: Record<string, number> = {};
  const countEvent = (name: string) => (counts[name] = (counts[name] ?? 0) + 1);

  const body = { email: `${randomUUID()}@example.com`, password: 'simulation' };
  const session = await createApi({ baseUrl }).request((client) =>
    client.POST('/auth/signup', { body }),
  );
  const observerApi = createApi({ baseUrl }).withToken(session.token);
  const serverRows = new Map<string, ProjectRow>();
  const responses = new Map<Request, Promise<Response>>();
  let cursor = 0;

  function getServerProjects() {
    return [...serverRows.values()].filter((row): row is SyncedProject => !row.deleted);
  }

  /** Follows the server's rows, and returns those that it had not seen before. */
  async function observeNewRows(): Promise<ProjectRow[]> {
    const page = await observerApi.request((client) =>
      client.GET('/projects', { params: { query: { since: cursor } } }),
    );
    cursor = page.cursor;
    const newRows = page.projects.filter((row) => !serverRows.has(row.id));
    for (const row of page.projects) serverRows.set(row.id, row);
    return newRows;
  }

  /** Sends `request`, and has the oracle check what the server copied and overwrote for it. */
  async function processRequest(request: Request): Promise<Response> {
    const response = await fetchWholeResponse(request);
    if (request.method === 'GET') return response;
    const previous = getServerProjects().find(({ id }) => request.url.endsWith(id));
    for (const row of await observeNewRows()) {
      if (row.purged || !row.isConflictCopy || request.url.endsWith(row.id)) continue;
      const winner = serverRows.get(row.sourceProjectId);
      oracle.checkConflictCopy(row.sourceProjectId, row, winner.deleted ? null : winner);
      countEvent('server conflict copies');
    }
    if (previous) oracle.checkContentKept(previous, getServerProjects());
    return response;
  }

  /** A request reaches the server once. A later call returns the same response. */
  function sendToServer(request: Request): Promise<Response> {
    if (!responses.has(request)) responses.set(request, processRequest(request));
    return responses.get(request);
  }

  const launchOptions = {
    baseUrl,
    createId: random.createId,
    time: server.clock.getNow(),
    storedSession: JSON.stringify({ ...session, isUserDirty: false }),
    storedEntries: [],
  };
  return {
    server,
    random,
    oracle,
    counts,
    countEvent,
    sendToServer,
    devices: await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => launchDevice(launchOptions)),
    ),
    /** Requests that their device has given up on, and that can still reach the server. */
    delayedRequests: [] as Request[],
    getServerProjects,
  };
}

import { afterAll, beforeEach } from 'vitest';

import { START_TIME, startTestServer } from './testServer';

/** One server for the calling test file. Its clock is reset before each test. */
export async function setUpTestServer() {
  const server = await startTestServer();
  beforeEach(() => server.clock.setNow(START_TIME));
  afterAll(() => server.stop());
  return server;
}

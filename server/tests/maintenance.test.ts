import { expect, it } from 'vitest';

import { DAY_MS } from '../src/clock';
import { signUp } from './support/apiClient';
import { findTablesContaining } from './support/databaseCatalog';
import { createUsageEvent } from './support/fixtures';
import { setUpTestServer } from './support/setUpTestServer';

const server = await setUpTestServer();

/** The tables that hold a new account's rows after maintenance has run `delayMs` later. */
async function listTablesAfter(delayMs) {
  const maker = await signUp(server);
  await maker.post('/usage', { events: [createUsageEvent()] });
  await maker.post('/auth/password-reset', { email: maker.user.email });
  await server.readMail(maker.user.email);
  server.clock.advanceBy(delayMs);
  await server.runMaintenance();
  return findTablesContaining(server.pool, maker.user.id);
}

it("keeps a live reset code, a live session and this month's usage", async () => {
  expect(await listTablesAfter(0)).toEqual([
    'password_resets',
    'sessions',
    'usage_events',
    'users',
  ]);
});

it("deletes an expired reset code, an expired session and a past month's usage", async () => {
  expect(await listTablesAfter(90 * DAY_MS)).toEqual(['users']);
});

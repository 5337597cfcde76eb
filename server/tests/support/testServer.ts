import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createTemporaryDatabase } from '../../dev/database';
import { startSmtpServer } from '../../dev/smtpServer';
import { createDevDependencies } from '../../dev/standIns';
import { createApp } from '../../src/app';
import { addMs } from '../../src/clock';
import { runMigrations } from '../../src/db/migrations';
import type { Dependencies } from '../../src/dependencies';
import type { Mail } from '../../src/services/mailer';
import { runMaintenance } from '../../src/services/maintenance';

export const START_TIME = '2030-06-15T12:00:00.000Z';

/** Stands still until a test moves it. */
function createTestClock() {
  let now = new Date(START_TIME);
  return {
    getNow: () => now,
    setNow: (time: string | number) => void (now = new Date(time)),
    advanceBy: (durationMs: number) => void (now = addMs(now, durationMs)),
  };
}

async function startMailbox() {
  const unreadMail: Mail[] = [];
  const events = new EventEmitter();
  const smtpServer = await startSmtpServer((mail) => {
    unreadMail.push(mail);
    events.emit('mail');
  });

  /** Waits for the oldest unread mail to `address`. */
  async function readMail(address: string): Promise<Mail> {
    while (!unreadMail.some(({ to }) => to === address)) await once(events, 'mail');
    const index = unreadMail.findIndex(({ to }) => to === address);
    return unreadMail.splice(index, 1)[0];
  }
  return { ...smtpServer, readMail };
}

/** The real app on a loopback port, with its own temporary database, SMTP server and clock. */
export async function startTestServer() {
  const database = await createTemporaryDatabase();
  await runMigrations(database.url);
  const mailbox = await startMailbox();
  const clock = createTestClock();
  const environment = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, LOG_LEVEL: 'silent' };
  const dependencies = { ...createDevDependencies(environment), clock };
  const listeners = [];

  /** Starts an app on the same database, as another server process would, and returns its URL. */
  async function startInstance(overrides: Partial<Dependencies> = {}) {
    const listener = createApp({ ...dependencies, ...overrides }).listen(0, '127.0.0.1');
    listeners.push(listener);
    await once(listener, 'listening');
    return `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  return {
    baseUrl: await startInstance(),
    dependencies,
    pool: dependencies.pool,
    clock,
    startInstance,
    readMail: mailbox.readMail,
    readResetCode: async (address: string) =>
      /\d{8}/.exec((await mailbox.readMail(address)).text)[0],
    /** Purges the projects that were deleted 30 days or more before the clock's time. */
    runMaintenance: () => runMaintenance(dependencies),
    async stop() {
      for (const listener of listeners) listener.close().closeAllConnections();
      await Promise.all([dependencies.pool.end(), mailbox.close()]);
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

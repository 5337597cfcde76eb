import cors from 'cors';
import express from 'express';

import { buildViewer } from '../scripts/buildViewer';
import { createApp } from '../src/app';
import { startServer } from '../src/server';
import { getDevDatabaseUrl, prepareDatabase } from './database';
import { seedTestLogins, TEST_LOGINS } from './seed';
import { startSmtpServer } from './smtpServer';
import { createDevDependencies } from './standIns';

const databaseUrl = getDevDatabaseUrl();
await prepareDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code and an empty message.
  console.error(
    `Cannot use the database (${error.message || error.code}). Start PostgreSQL, or set ` +
      'DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/kerfbench_dev for a user that may create databases.',
  );
  process.exit(1);
});

const smtpServer = await startSmtpServer(({ to, subject, text }) => {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
});
const dependencies = createDevDependencies({
  ...process.env,
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpServer.url,
});
await Promise.all([seedTestLogins(dependencies), buildViewer(dependencies.viewerDirectory)]);

// The browser preview runs on another origin. A phone needs no CORS.
const app = express().use(cors({ maxAge: 600 }), createApp(dependencies));
const port = await startServer(app, dependencies);

console.log(`Kerfbench API: http://localhost:${port}`);
for (const { tier, email, password } of TEST_LOGINS) {
  console.log(`${tier} test login: ${email} / ${password}`);
}

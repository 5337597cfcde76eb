import { fileURLToPath } from 'node:url';

import { createApp } from './app';
import { systemClock } from './clock';
import { configSchema, loadConfig } from './config';
import { createPool } from './db/pool';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';
import { startServer } from './server';
import { createIdentityVerifier } from './services/identityVerifier';
import { createSmtpMailer } from './services/mailer';
import { createPasswordHasher } from './services/passwordHasher';

const config = loadConfig(configSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);

const dependencies: Dependencies = {
  config,
  logger,
  pool: createPool(config, logger),
  clock: systemClock,
  mailer: createSmtpMailer(config),
  passwordHasher: createPasswordHasher({ cost: 12 }),
  identityVerifier: createIdentityVerifier(config, fetch),
  purchaseVerifier: null,
  viewerDirectory: fileURLToPath(new URL('viewer', import.meta.url)),
};

await startServer(createApp(dependencies), dependencies);

import { fileURLToPath } from 'node:url';

import {
  parseStandInIdToken,
  parseStandInReceipt,
} from '../../dev/memoryServer/standInCredentials';
import { systemClock } from '../src/clock';
import { configSchema, loadConfig } from '../src/config';
import { createPool } from '../src/db/pool';
import type { Dependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import type { IdentityVerifier } from '../src/services/identityVerifier';
import { createSmtpMailer } from '../src/services/mailer';
import { createPasswordHasher } from '../src/services/passwordHasher';
import type { PurchaseVerifier } from '../src/services/purchaseVerifier';

/** Browser tests sign up hundreds of accounts from one address. */
const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Kerfbench <no-reply@kerfbench.test>',
  LOG_LEVEL: 'warn',
  RATE_LIMIT_PER_IP: '100000',
  RATE_LIMIT_PER_EMAIL: '50',
};

/** bcrypt's minimum cost. */
const passwordHasher = createPasswordHasher({ cost: 4 });

const identityVerifier: IdentityVerifier = {
  providers: ['apple', 'google'],
  verifyCredential: ({ provider, idToken }) =>
    Promise.resolve(parseStandInIdToken(provider, idToken)),
  revokeCredential: () => Promise.resolve(),
};

const purchaseVerifier: PurchaseVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(parseStandInReceipt(receipt)),
};

/** A real pool and mailer, with stand-ins for Apple, Google and the store. */
export function createDevDependencies(environment: NodeJS.ProcessEnv): Dependencies {
  const config = loadConfig(configSchema, { ...DEV_ENVIRONMENT, ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: createPool(config, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    passwordHasher,
    identityVerifier,
    purchaseVerifier,
    viewerDirectory: fileURLToPath(new URL('../node_modules/.cache/viewer', import.meta.url)),
  };
}

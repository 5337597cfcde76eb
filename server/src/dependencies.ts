import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Config } from './config';
import type { Pool } from './db/pool';
import type { IdentityVerifier } from './services/identityVerifier';
import type { Mailer } from './services/mailer';
import type { PasswordHasher } from './services/passwordHasher';
import type { PurchaseVerifier } from './services/purchaseVerifier';

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  passwordHasher: PasswordHasher;
  identityVerifier: IdentityVerifier;
  /** null when no store is connected. */
  purchaseVerifier: PurchaseVerifier | null;
  /** The absolute path of the client viewer's bundle. */
  viewerDirectory: string;
}

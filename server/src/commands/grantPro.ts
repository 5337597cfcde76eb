import * as z from 'zod';

import { emailSchema } from '../../../core/accounts';
import { addMs, DAY_MS, systemClock } from '../clock';
import { databaseConfigSchema, loadConfig } from '../config';
import { createPool } from '../db/pool';
import { findAccountByEmail } from '../db/users';
import { createLogger } from '../logger';
import { grantPro } from '../services/entitlements';

const MAX_DAY_COUNT = 36_500;

const argumentsSchema = z.tuple([emailSchema, z.coerce.number().int().min(0).max(MAX_DAY_COUNT)]);
const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(`Usage: npm run grant-pro -- <email> <days, 0 to ${MAX_DAY_COUNT}>`);
  process.exit(2);
}

const [email, dayCount] = parsedArguments.data;
const config = loadConfig(databaseConfigSchema, process.env);
const pool = createPool(config, createLogger(config.LOG_LEVEL));

const account = await findAccountByEmail(pool, email);
if (account) {
  const expiresAt = addMs(systemClock.getNow(), dayCount * DAY_MS);
  await grantPro(pool, account.user.id, expiresAt);
  console.log(`Granted Pro to ${email} until ${expiresAt.toISOString()}.`);
} else {
  console.error(`No account has the e-mail address ${email}.`);
  process.exitCode = 1;
}
await pool.end();

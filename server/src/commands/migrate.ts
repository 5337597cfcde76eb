import { databaseConfigSchema, loadConfig } from '../config';
import { runMigrations } from '../db/migrations';

const { DATABASE_URL } = loadConfig(databaseConfigSchema, process.env);
const appliedNames = await runMigrations(DATABASE_URL);
for (const name of appliedNames) console.log(`Applied ${name}`);
console.log('The database is up to date.');

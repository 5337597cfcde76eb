import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { runMigrations } from '../src/db/migrations';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kerfbench_dev';
/** PostgreSQL's `invalid_catalog_name`. */
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Migrates the database that `databaseUrl` names, creating it first if it does not exist. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await createDatabase(databaseUrl);
  }
  await runMigrations(databaseUrl);
}

/** Creates an empty database beside the development one, for a test or a benchmark. */
export async function createTemporaryDatabase() {
  const name = `kerfbench_temp_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(url);
  return { url, drop: () => runAdminStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}

function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runAdminStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function runAdminStatement(databaseUrl: string, sql: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

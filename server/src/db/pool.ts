import pg from 'pg';
import type { Logger } from 'pino';

import type { DatabaseConfig } from '../config';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;

export type Pool = pg.Pool;
/** A connection inside `runTransaction`. */
export type Transaction = pg.PoolClient;
export type Queryable = Pool | Transaction;

export function createPool(config: DatabaseConfig, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  // A dropped connection emits 'error' on its client and, if it was idle, on the pool. Either
  // event ends the process unless it has a listener. The pool replaces the connection.
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', (err) => logger.debug({ err }, 'idle database connection removed'));
  return pool;
}

export async function runTransaction<T>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const transaction = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await transaction.query('BEGIN');
    const result = await callback(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
    throw error;
  } finally {
    // Given an error, `release` closes the connection instead of reusing it.
    transaction.release(rollbackError);
  }
}

/** For a statement that always returns a row, such as an aggregate or an upsert. */
export function getFirstRow<Row extends pg.QueryResultRow>(result: pg.QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) throw new Error(`expected ${result.command} to return a row, got none`);
  return row;
}

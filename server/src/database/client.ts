import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isDatabaseUnavailableError } from './errors.ts';

// Shorter than the app's 10-second timeout, so that a device receives the 503.
const CONNECTION_TIMEOUT_MS = 8_000;
const QUERY_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/**
 * An `error` event without a listener would terminate the process. Nothing else is needed: the pool discards the
 * broken client, and a query that was using it rejects.
 */
function ignoreConnectionError(): void {}

/** Connects lazily. */
export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Use this instead of `database.transaction`, which leaks its pooled client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle({ client, casing: 'snake_case' }).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so that connection is destroyed instead of reused.
    client.release(isDatabaseUnavailableError(error));
    throw error;
  }
}

/** Returns the first row of a statement that always yields one, such as INSERT … RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least 1 row; received 0');
  return row;
}

import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DEVELOPMENT_DATABASE_URL } from './environment.ts';

const CONNECTION_TIMEOUT_MS = 15_000;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs statement in the maintenance database of the server that databaseUrl names. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

/** Returns the URL of a database that does not exist yet, on the development server. */
export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, `kumoji_temporary_${randomBytes(6).toString('hex')}`);
}

import { execFile } from 'node:child_process';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { rotateCatalogEpoch } from '../catalog/state.ts';
import { getErrorCode, getRootCause } from '../common/errors.ts';
import { closeDatabase, createDatabase } from './client.ts';

// A backup holds users' addresses and saved locations.
const OWNER_ONLY_FILE_MODE = 0o600;

/** Passes the password in the environment, which keeps it out of the process list and of error messages. */
async function runClientProgram(program: string, databaseUrl: string, programArguments: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)(program, [`--dbname=${url.href}`, ...programArguments], { env });
  } catch (error) {
    const isMissing = getErrorCode(getRootCause(error)) === 'ENOENT';
    throw isMissing ? new Error(`${program} is not in PATH; install the PostgreSQL client programs`) : error;
  }
}

/** Writes a consistent snapshot, images included, to filePath. Servers may keep running. */
export async function backUpDatabase(databaseUrl: string, filePath: string): Promise<void> {
  // pg_dump truncates its file before it connects, so a failure would destroy a previous backup at filePath.
  const temporaryPath = `${filePath}.${process.pid}.partial`;
  await writeFile(temporaryPath, '', { mode: OWNER_ONLY_FILE_MODE });
  try {
    await runClientProgram('pg_dump', databaseUrl, ['--format=custom', `--file=${temporaryPath}`]);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Loads filePath into an empty database and changes the catalog's epoch. Without that, revisions after the backup
 * would be issued a second time, and devices that synced in between would miss them.
 */
export async function restoreDatabase(databaseUrl: string, filePath: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    const { rows: tables } = await database.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
    if (tables.length > 0) throw new Error(`DATABASE_URL must name an empty database; found ${tables.length} tables`);
    await runClientProgram('pg_restore', databaseUrl, [
      '--single-transaction',
      '--no-owner',
      '--no-acl',
      '--',
      filePath,
    ]);
    await rotateCatalogEpoch(database);
  } finally {
    await closeDatabase(database);
  }
}

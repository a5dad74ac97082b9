import { getErrorCode, getRootCause } from '../common/errors.ts';
import { parseDatabaseUrl } from '../config.ts';
import { closeDatabase, createDatabase, type Database } from '../database/client.ts';
import { isDatabaseUnavailableError } from '../database/errors.ts';
import { migrateDatabase } from '../database/migrate.ts';

function describeFailure(error: unknown): string {
  const cause = getRootCause(error);
  if (!isDatabaseUnavailableError(error)) return cause.message;
  const reason = cause.message || getErrorCode(cause);
  return `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`;
}

/** Runs the body of an entry point. A failure prints one message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

/** Like `runCommand`, with the database at DATABASE_URL, migrated first. */
export function runDatabaseCommand(command: (database: Database) => Promise<void> | void): Promise<void> {
  return runCommand(async () => {
    const database = createDatabase(parseDatabaseUrl(process.env));
    await migrateDatabase(database);
    await command(database);
    await closeDatabase(database);
  });
}

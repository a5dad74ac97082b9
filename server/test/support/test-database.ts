import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, generateTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { rotateCatalogEpoch } from '../../src/catalog/state.ts';
import { closeDatabase, createDatabase, type Database } from '../../src/database/client.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import * as schema from '../../src/database/schema.ts';

// In an order that the foreign keys allow; deleting users cascades to their records.
const TABLES = [
  schema.contentVersions,
  schema.users,
  schema.signInCodes,
  schema.rateLimits,
  schema.likeCounts,
  schema.events,
  schema.courses,
  schema.frames,
  schema.spots,
  schema.images,
];

type TestDatabase = { database: Database; databaseUrl: string };

async function destroyDatabase({ database, databaseUrl }: TestDatabase): Promise<void> {
  await closeDatabase(database);
  await dropDatabase(databaseUrl);
}

/** Gives the calling test file its own database, which is emptied before each test. */
export function setUpTestDatabase(): TestDatabase {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const database = createDatabase(databaseUrl);

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(database);
  });
  beforeEach(async () => {
    for (const table of TABLES) await database.delete(table);
    await rotateCatalogEpoch(database);
  });
  afterAll(() => destroyDatabase({ database, databaseUrl }));

  return { database, databaseUrl };
}

/** Returns a database without a schema, which is dropped when the calling test finishes. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const database = createDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => destroyDatabase({ database, databaseUrl }));
  return { database, databaseUrl };
}

import { afterAll, beforeAll, beforeEach } from 'vitest';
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

/** Gives the calling test file its own database, which is emptied before each test. */
export function setUpTestDatabase(): { database: Database; databaseUrl: string } {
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
  afterAll(async () => {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });

  return { database, databaseUrl };
}

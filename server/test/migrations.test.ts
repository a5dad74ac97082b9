import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.ts';
import * as schema from '../src/database/schema.ts';
import { runConcurrently } from './support/concurrency.ts';
import { createEmptyDatabase } from './support/test-database.ts';

const SNAPSHOT_DIRECTORY = new URL('../migrations/meta/', import.meta.url);

async function readLatestSnapshot() {
  const fileNames = (await readdir(SNAPSHOT_DIRECTORY)).filter((fileName) => fileName.endsWith('_snapshot.json'));
  return JSON.parse(await readFile(new URL(String(fileNames.sort().at(-1)), SNAPSHOT_DIRECTORY), 'utf8'));
}

describe('migrations', () => {
  it('succeed when four connections apply them to an empty database at once', async () => {
    const { database } = await createEmptyDatabase();

    await runConcurrently(4, () => migrateDatabase(database));

    expect(await database.$count(schema.catalogState)).toBe(1);
  });

  it('match the Drizzle schema; run `npm run db:generate` if not', async () => {
    const currentSnapshot = generateDrizzleJson(schema, undefined, undefined, 'snake_case');

    const missingStatements = await generateMigration(await readLatestSnapshot(), currentSnapshot);

    expect(missingStatements).toEqual([]);
  });
});

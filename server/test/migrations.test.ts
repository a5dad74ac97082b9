import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.ts';
import { catalogState } from '../src/database/schema.ts';
import { runConcurrently } from './support/concurrency.ts';
import { createEmptyDatabase } from './support/test-database.ts';

const GENERATE_ARGUMENTS = [
  'generate',
  '--dialect=postgresql',
  '--casing=snake_case',
  '--schema=src/database/schema.ts',
];

/** Returns a relative path, since drizzle-kit accepts no other. */
async function copyMigrations() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kumoji-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('migrations', directory, { recursive: true });
  return path.relative('.', directory);
}

describe('migrations', () => {
  it('succeed when four connections apply them to an empty database at once', async () => {
    const { database } = await createEmptyDatabase();

    await runConcurrently(4, () => migrateDatabase(database));

    expect(await database.$count(catalogState)).toBe(1);
  });

  it('match the Drizzle schema; run `npm run db:generate` if not', async () => {
    const outputDirectory = await copyMigrations();

    const output = execFileSync('node_modules/.bin/drizzle-kit', [...GENERATE_ARGUMENTS, `--out=${outputDirectory}`]);

    expect(output.toString()).toContain('No schema changes');
  });
});

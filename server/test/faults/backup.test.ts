import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { backUpDatabase, restoreDatabase } from '../../src/database/backup.ts';
import { createCatalogReplica } from '../support/catalog-replica.ts';
import { insertSpot, updateSpot } from '../support/fixtures.ts';
import { createAppClient, setUpTestApp } from '../support/test-app.ts';
import { createEmptyDatabase } from '../support/test-database.ts';

const { database, dependencies, sendRequest } = setUpTestApp();

async function createBackup() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kumoji-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'kumoji.dump');
  await backUpDatabase(dependencies.config.databaseUrl, filePath);
  return filePath;
}

describe('backUpDatabase', () => {
  it('keeps the previous backup when the database does not exist', async () => {
    const backupPath = await createBackup();
    const expectedContent = await readFile(backupPath, 'base64');

    const result = backUpDatabase(generateTemporaryDatabaseUrl(), backupPath);

    await expect(result).rejects.toThrow('pg_dump');
    expect(await readFile(backupPath, 'base64')).toBe(expectedContent);
  });

  it('writes a file that only its owner can read', async () => {
    const { mode } = await stat(await createBackup());

    expect(mode & 0o777).toBe(0o600);
  });
});

describe('restoreDatabase', () => {
  it('gives the restored catalog to a device that synced after the backup, even when revisions repeat', async () => {
    let sendToCurrentServer = sendRequest;
    const replica = createCatalogReplica((method, url) => sendToCurrentServer(method, url));
    await insertSpot(database, { id: 'in-backup' });
    const backupPath = await createBackup();
    await insertSpot(database, { id: 'after-backup' });
    await updateSpot(database, 'in-backup', { published: false });
    await replica.sync();
    const restored = await createEmptyDatabase();

    await restoreDatabase(restored.databaseUrl, backupPath);
    await insertSpot(restored.database, { id: 'first-after-restore' });
    await insertSpot(restored.database, { id: 'second-after-restore' });
    sendToCurrentServer = createAppClient({ ...dependencies, database: restored.database });
    await replica.sync();

    expect([...replica.spotsById.keys()]).toEqual(['in-backup', 'first-after-restore', 'second-after-restore']);
  });

  it('refuses a database that has tables', async () => {
    const backupPath = await createBackup();

    const result = restoreDatabase(dependencies.config.databaseUrl, backupPath);

    await expect(result).rejects.toThrow('DATABASE_URL must name an empty database');
  });

  it('names a missing file', async () => {
    const { databaseUrl } = await createEmptyDatabase();

    const result = restoreDatabase(databaseUrl, 'missing.dump');

    await expect(result).rejects.toThrow('missing.dump');
  });
});

import { spawnSync } from 'node:child_process';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.ts';
import { lockUser } from '../../src/account/service.ts';
import { runTransaction } from '../../src/database/client.ts';
import { likes } from '../../src/database/schema.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { insertSpots, insertUser } from '../support/fixtures.ts';
import { SERVER_DIRECTORY, SOURCE_ARGUMENTS, startServerProcess } from '../support/server-process.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = setUpTestDatabase();

async function startServer() {
  const server = await startServerProcess({ DATABASE_URL: databaseUrl });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}

function runServerUntilExit(environment: Record<string, string>) {
  const env = { ...process.env, ...DEVELOPMENT_ENVIRONMENT, PORT: '0', ...environment };
  return spawnSync(process.execPath, SOURCE_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });
}

function countBlockedQueries() {
  return database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
}

describe('start', () => {
  it('exits with status 1 and names an invalid variable', () => {
    const result = runServerUntilExit({ DATABASE_URL: databaseUrl, AUTH_SECRET: '' });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('AUTH_SECRET: must') });
  });

  it('exits with status 1 and one line when the database does not exist', () => {
    const result = runServerUntilExit({ DATABASE_URL: generateTemporaryDatabaseUrl() });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/),
    });
  });
});

describe('SIGTERM', () => {
  it('lets a running request finish and exits with status 0', async () => {
    const server = await startServer();
    const { id, token } = await insertUser(database);

    const { response, exitStatus } = await runTransaction(database, async (transaction) => {
      await lockUser(transaction, id);
      const response = server.sendRequest('PATCH', '/me', { token, body: { uiLanguage: 'ko' } });
      await expect.poll(countBlockedQueries).toBe(1);
      const exitStatus = server.stop('SIGTERM');
      await expect.poll(() => server.sendRequest('GET', '/health').catch(() => 'refused')).toBe('refused');
      return { response, exitStatus };
    });

    expect(await response).toMatchObject({ status: 200 });
    expect(await exitStatus).toBe(0);
  });
});

describe('SIGKILL during 400 likes', () => {
  /** Kills the server at the 100th response and returns the acknowledged likes. */
  async function likeUntilKilled() {
    const server = await startServer();
    const spots = await insertSpots(database, Array(20).fill({}));
    const users = await runConcurrently(20, () => insertUser(database));
    const acknowledgedLikes: { userId: string; targetId: string }[] = [];
    await Promise.allSettled(
      users.map(async ({ id: userId, token }) => {
        for (const { id: targetId } of spots) {
          const { status } = await server.sendRequest('PUT', `/likes/spot/${targetId}`, { token });
          if (status === 200) acknowledgedLikes.push({ userId, targetId });
          if (acknowledgedLikes.length === 100) await server.stop('SIGKILL');
        }
      }),
    );
    expect(acknowledgedLikes.length).toBeGreaterThanOrEqual(100);
    return acknowledgedLikes;
  }

  it('loses no acknowledged like', async () => {
    const acknowledgedLikes = await likeUntilKilled();

    const storedLikes = await database.select({ userId: likes.userId, targetId: likes.targetId }).from(likes);

    expect(storedLikes).toEqual(expect.arrayContaining(acknowledgedLikes));
  });

  it('leaves each count equal to its rows', async () => {
    await likeUntilKilled();

    const { rows: mismatches } = await database.execute(sql`
      select * from like_counts
      full join (select target_id, count(*) as row_count from likes group by target_id) as totals using (target_id)
      where like_count is distinct from row_count
    `);

    expect(mismatches).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../../dev/databases.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { insertUser } from '../support/fixtures.ts';
import { startServerProcess, type ServerProcess } from '../support/server-process.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

// Several times the pool's size, so that one leaked connection per failure would exhaust it.
const MIN_FAILURE_COUNT = 50;

const { database, databaseUrl } = setUpTestDatabase();
const databaseName = getDatabaseName(databaseUrl);
let server: ServerProcess;

async function terminateServerConnections() {
  const statement = `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'server'`;
  await runMaintenanceQuery(databaseUrl, statement, [databaseName]);
}

async function startOutage() {
  await runMaintenanceQuery(databaseUrl, `alter database ${databaseName} allow_connections false`);
  await terminateServerConnections();
}

async function endOutage() {
  await runMaintenanceQuery(databaseUrl, `alter database ${databaseName} allow_connections true`);
}

/** Returns the statuses of the requests that failed. */
async function terminateConnectionsUnderLoad() {
  const { token } = await insertUser(database);
  const options = { token, body: { label: 'Hotel', lat: 35, lng: 133 } };
  const failureStatuses: number[] = [];

  const load = runConcurrently(20, async () => {
    const path = `/saved-locations/${randomUUID()}`;
    while (failureStatuses.length < MIN_FAILURE_COUNT) {
      const { status } = await server.sendRequest('PUT', path, options);
      if (status !== 200) failureStatuses.push(status);
    }
  });
  while (failureStatuses.length < MIN_FAILURE_COUNT) await terminateServerConnections();
  await load;
  return failureStatuses;
}

beforeAll(async () => {
  server = await startServerProcess({ DATABASE_URL: databaseUrl, PGAPPNAME: 'server' });
});
afterEach(endOutage);
afterAll(() => server.stop());

describe('while PostgreSQL refuses connections', () => {
  it.each([
    ['GET', '/health', undefined],
    ['GET', '/spots', undefined],
    ['GET', '/me', undefined],
    ['POST', '/auth/code', { email: 'visitor@example.test', language: 'en' }],
  ])('responds 503 to %s %s', async (method, path, body) => {
    await startOutage();

    const response = await server.sendRequest(method, path, { token: 'token', body });

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('responds to a shared link with an error page', async () => {
    await startOutage();

    const response = await server.sendRequest('GET', '/share/spots/castle');

    expect(response).toMatchObject({ status: 503, body: expect.stringContaining('<h1>We could not load this page') });
  });
});

describe('recovery', () => {
  it('serves the catalog again when PostgreSQL returns', async () => {
    await startOutage();
    await server.sendRequest('GET', '/spots');

    await endOutage();

    await expect.poll(() => server.sendRequest('GET', '/spots')).toMatchObject({ status: 200 });
  });

  it('responds only 200 or 503, and recovers, when connections are terminated during transactions', async () => {
    const failureStatuses = await terminateConnectionsUnderLoad();

    expect(new Set(failureStatuses)).toEqual(new Set([503]));
    await expect.poll(() => server.sendRequest('GET', '/health')).toMatchObject({ status: 200 });
  });
});

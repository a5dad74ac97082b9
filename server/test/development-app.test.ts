import { describe, expect, it } from 'vitest';
import { createDevelopmentApp } from '../dev/app.ts';
import { createApiClient } from './support/api-client.ts';
import { insertUser } from './support/fixtures.ts';
import { setUpTestApp } from './support/test-app.ts';

const SIGN_IN_CODE = { email: 'admin@example.test', code: '123456' };

const { database, dependencies } = setUpTestApp();
const app = createDevelopmentApp(dependencies, [SIGN_IN_CODE]);

/** Sends requests in process, as if they came from remoteAddress. */
function createClient(hostname: string, remoteAddress: string) {
  const bindings = { incoming: { socket: { remoteAddress } } };
  return createApiClient((path, init) => app.request(`http://${hostname}:3000${path}`, init, bindings));
}

const sendFromLoopback = createClient('localhost', '::1');
const sendFromNetwork = createClient('192.0.2.1', '::ffff:192.0.2.2');

describe('GET /dev/sign-in-codes', () => {
  it('returns the codes to a loopback client', async () => {
    const { body } = await sendFromLoopback('GET', '/dev/sign-in-codes');

    expect(body).toEqual({ items: [SIGN_IN_CODE] });
  });

  it.each([
    { hostname: '192.0.2.1', remoteAddress: '192.0.2.2' },
    { hostname: 'localhost', remoteAddress: '192.0.2.2' },
    { hostname: 'other.example.test', remoteAddress: '127.0.0.1' },
  ])('responds 403 to $remoteAddress for the host $hostname', async ({ hostname, remoteAddress }) => {
    const sendRequest = createClient(hostname, remoteAddress);

    const response = await sendRequest('GET', '/dev/sign-in-codes');

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
});

describe('a client on the local network', () => {
  it('gets the catalog', async () => {
    const response = await sendFromNetwork('GET', '/spots');

    expect(response.status).toBe(200);
  });

  it("gets 403 from /admin with an administrator's token", async () => {
    const { token } = await insertUser(database, { role: 'admin' });

    const response = await sendFromNetwork('GET', '/admin/staff', { token });

    expect(response.status).toBe(403);
  });
});

describe('Access-Control-Allow-Origin', () => {
  it.each([
    { origin: 'http://localhost:8082', expectedHeader: 'http://localhost:8082' },
    { origin: 'http://192.0.2.1:8082', expectedHeader: 'http://192.0.2.1:8082' },
    { origin: 'https://other.example.test', expectedHeader: null },
    { origin: 'null', expectedHeader: null },
  ])('is $expectedHeader for the origin $origin', async ({ origin, expectedHeader }) => {
    const { headers } = await sendFromNetwork('GET', '/health', { headers: { Origin: origin } });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });
});

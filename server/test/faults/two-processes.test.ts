import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getSignInCode, startSmtpSink } from '../../dev/smtp-sink.ts';
import type { Mail } from '../../src/mail/mailer.ts';
import { countByStatus, runConcurrently } from '../support/concurrency.ts';
import { insertSpot, insertUser } from '../support/fixtures.ts';
import { startServerProcess, type ServerProcess } from '../support/server-process.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const EMAIL = 'visitor@example.test';

const { database, databaseUrl } = setUpTestDatabase();
const mails: Mail[] = [];
const smtpSink = await startSmtpSink((mail) => mails.push(mail));
let firstServer: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  const environment = { DATABASE_URL: databaseUrl, SMTP_URL: smtpSink.url };
  [firstServer, secondServer] = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
});
afterAll(() => Promise.all([firstServer.stop(), secondServer.stop(), smtpSink.stop()]));

function requestCode(server: ServerProcess) {
  return server.sendRequest('POST', '/auth/code', { body: { email: EMAIL, language: 'en' } });
}

describe('two processes on one database', () => {
  it('serves from the second, despite its cache, a spot published through the first', async () => {
    const { token } = await insertUser(database, { role: 'editor' });
    await insertSpot(database, { id: 'castle', published: false });
    await secondServer.sendRequest('GET', '/spots');

    await firstServer.sendRequest('POST', '/admin/spots/publication', {
      token,
      body: { ids: ['castle'], published: true },
    });

    const { body } = await secondServer.sendRequest('GET', '/spots');
    expect(body.items).toMatchObject([{ id: 'castle' }]);
  });

  it('serves from the second an image uploaded to the first', async () => {
    const { token } = await insertUser(database, { role: 'editor' });
    const png = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    const body = new FormData();
    body.set('file', new File([new Uint8Array(png)], 'photo.png'));

    const upload = await firstServer.sendRequest('POST', '/admin/photos', { token, body });

    expect(await secondServer.sendRequest('GET', upload.body.url)).toMatchObject({ status: 200 });
  });

  it('accepts on the second a code mailed by the first', async () => {
    await requestCode(firstServer);

    const response = await secondServer.sendRequest('POST', '/auth/verify', {
      body: { email: EMAIL, code: mails.map(getSignInCode).at(-1) },
    });

    expect(response.status).toBe(200);
  });

  it('stops accepting on the second a token revoked on the first', async () => {
    const { token } = await insertUser(database);
    const responseBefore = await secondServer.sendRequest('GET', '/me', { token });

    await firstServer.sendRequest('POST', '/auth/sign-out', { token });

    const responseAfter = await secondServer.sendRequest('GET', '/me', { token });
    expect([responseBefore.status, responseAfter.status]).toEqual([200, 401]);
  });

  it('allows 5 codes in total when each receives 4 requests', async () => {
    const responses = await runConcurrently(4, () => Promise.all([firstServer, secondServer].map(requestCode)));

    expect(countByStatus(responses.flat())).toEqual({ 204: 5, 429: 3 });
  });
});

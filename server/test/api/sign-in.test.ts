import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredAuthRecords } from '../../src/auth/cleanup.ts';
import { authTokens, rateLimits, signInCodes } from '../../src/database/schema.ts';
import { countByStatus, runConcurrently } from '../support/concurrency.ts';
import { insertUser } from '../support/fixtures.ts';
import { createAppClient, setUpTestApp } from '../support/test-app.ts';

const EMAIL = 'visitor@example.test';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const { advanceClock, database, dependencies, getLastSignInCode, logLines, sendRequest, sentMails } = setUpTestApp();

function requestCode(email = EMAIL, language = 'en') {
  return sendRequest('POST', '/auth/code', { body: { email, language } });
}

function verifyCode(code = getLastSignInCode(), email = EMAIL) {
  return sendRequest('POST', '/auth/verify', { body: { email, code } });
}

function failNextDelivery() {
  vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error(`550 No mailbox <${EMAIL}>`));
}

describe('POST /auth/code', () => {
  it.each([
    ['ja', /^くもじの確認コード：\d{6}$/],
    ['en', /^Your Kumoji code: \d{6}$/],
    ['zh', /^云路验证码：\d{6}$/],
    ['ko', /^구모지 인증 코드: \d{6}$/],
  ])('mails a six-digit code in %s', async (language, expectedSubject) => {
    const response = await requestCode(EMAIL, language);

    expect(response.status).toBe(204);
    expect(sentMails).toMatchObject([{ to: EMAIL, subject: expect.stringMatching(expectedSubject) }]);
  });

  it.each(['', 'visitor', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
    'responds 422 to the address %j',
    async (email) => {
      const response = await requestCode(email);

      expect(response).toMatchObject({ status: 422, body: { fieldErrors: { email: expect.any(String) } } });
    },
  );

  it('responds 502 when delivery fails', async () => {
    failNextDelivery();

    const response = await requestCode();

    expect(response).toMatchObject({ status: 502, body: { code: 'mail_delivery_failed' } });
  });

  it('keeps the previous code valid when delivery fails', async () => {
    await requestCode();
    failNextDelivery();

    await requestCode();

    expect(await verifyCode()).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/verify', () => {
  it('creates a visitor with the language of the code request', async () => {
    await requestCode(EMAIL, 'ko');

    const { body } = await verifyCode();

    expect(body.user).toMatchObject({ email: EMAIL, displayName: 'visitor', uiLanguage: 'ko', role: 'visitor' });
  });

  it('returns a token that authenticates its user', async () => {
    await requestCode();

    const { body } = await verifyCode();

    expect(await sendRequest('GET', '/me', { token: body.token })).toMatchObject({ body: body.user });
  });

  it('finds the existing account for an address with capitals and spaces', async () => {
    const editor = await insertUser(database, { email: EMAIL, role: 'editor' });
    await requestCode(' Visitor@Example.TEST ');

    const { body } = await verifyCode(getLastSignInCode(), 'VISITOR@example.test ');

    expect(body.user).toMatchObject({ id: editor.id, role: 'editor' });
  });

  it('accepts full-width digits', async () => {
    await requestCode();
    const fullWidthCode = getLastSignInCode().replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));

    const response = await verifyCode(fullWidthCode);

    expect(response.status).toBe(200);
  });

  it("responds 401 to another address's code", async () => {
    await requestCode('other@example.test');

    const response = await verifyCode();

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
  });

  it.each([
    { ageMinutes: 8, expectedStatus: 200 },
    { ageMinutes: 10, expectedStatus: 401 },
  ])('responds $expectedStatus to a code that is $ageMinutes minutes old', async ({ ageMinutes, expectedStatus }) => {
    await requestCode();
    advanceClock(ageMinutes * MINUTE_MS);

    const response = await verifyCode();

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 401 },
  ])(
    'responds $expectedStatus after $failureCount concurrent wrong codes',
    async ({ failureCount, expectedStatus }) => {
      await requestCode();
      await runConcurrently(failureCount, () => verifyCode('0'));

      const response = await verifyCode();

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts one of 25 concurrent uses of a code', async () => {
    await requestCode();

    const responses = await runConcurrently(25, () => verifyCode());

    expect(countByStatus(responses)).toEqual({ 200: 1, 401: 24 });
  });

  it('cannot verify a stored code without the same AUTH_SECRET', async () => {
    const sendWithOtherSecret = createAppClient({
      ...dependencies,
      config: { ...dependencies.config, authSecret: 'other' },
    });
    await requestCode();

    const response = await sendWithOtherSecret('POST', '/auth/verify', {
      body: { email: EMAIL, code: getLastSignInCode() },
    });

    expect(response.status).toBe(401);
  });
});

describe('a token', () => {
  it('is not stored in plain text', async () => {
    const { token } = await insertUser(database);

    const rows = await database.select().from(authTokens);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('resolves to its own user among simultaneous requests', async () => {
    const firstUser = await insertUser(database);
    const secondUser = await insertUser(database);
    const tokens = [secondUser.token, 'NULL,"}', firstUser.token];

    const responses = await Promise.all(tokens.map((token) => sendRequest('GET', '/me', { token })));

    expect(responses).toMatchObject([{ body: { id: secondUser.id } }, { status: 401 }, { body: { id: firstUser.id } }]);
  });

  it('expires after 180 days', async () => {
    const { token } = await insertUser(database);

    advanceClock(180 * DAY_MS);

    expect(await sendRequest('GET', '/me', { token })).toMatchObject({ status: 401 });
  });

  it('is revoked by sign-out', async () => {
    const { token } = await insertUser(database);

    await sendRequest('POST', '/auth/sign-out', { token });

    expect(await sendRequest('GET', '/me', { token })).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it("survives a sign-out on the user's other device", async () => {
    const { token } = await insertUser(database, { email: EMAIL });
    await requestCode();
    const { body: otherSession } = await verifyCode();

    await sendRequest('POST', '/auth/sign-out', { token: otherSession.token });

    expect(await sendRequest('GET', '/me', { token })).toMatchObject({ status: 200 });
  });
});

describe('the log', () => {
  it('holds no address, code or token after a failed and a successful sign-in', async () => {
    failNextDelivery();
    await requestCode();
    await requestCode();
    const { body } = await verifyCode();

    const log = logLines.join('');

    expect(log).toContain('550 No mailbox <[email]>');
    expect(log).not.toContain(EMAIL);
    expect(log).not.toContain(body.token);
    expect(log).not.toMatch(new RegExp(`\\b${getLastSignInCode()}\\b`));
  });
});

describe('deleteExpiredAuthRecords', () => {
  it('deletes day-old codes and rate limits, and keeps a valid token', async () => {
    await insertUser(database);
    await requestCode();
    advanceClock(DAY_MS);

    await deleteExpiredAuthRecords(dependencies);

    expect(await database.$count(signInCodes)).toBe(0);
    expect(await database.$count(rateLimits)).toBe(0);
    expect(await database.$count(authTokens)).toBe(1);
  });
});

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { setUpTestApp } from '../support/test-app.ts';

const { database, dependencies, logLines, sendRequest } = setUpTestApp();

describe('error responses', () => {
  it.each([
    { input: 'malformed JSON', contentType: 'application/json', body: '{', status: 400, code: 'malformed_request' },
    {
      input: '2 MB of JSON',
      contentType: 'application/json',
      body: ' '.repeat(2e6),
      status: 413,
      code: 'payload_too_large',
    },
    { input: 'plain text', contentType: 'text/plain', body: 'hello', status: 415, code: 'unsupported_media_type' },
    { input: 'an empty object', contentType: 'application/json', body: '{}', status: 422, code: 'validation_failed' },
  ])('responds $status $code to $input', async ({ contentType, body, status, code }) => {
    const response = await sendRequest('POST', '/auth/code', { body, headers: { 'Content-Type': contentType } });

    expect(response).toMatchObject({ status, body: { code, message: expect.stringMatching(/\w/) } });
  });

  it('responds 404 not_found to an unknown path', async () => {
    const response = await sendRequest('GET', '/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found', message: 'No route for GET /unknown' } });
  });

  it("writes an unexpected error's message to the log and not to the response", async () => {
    vi.spyOn(dependencies.clock, 'now').mockImplementationOnce(() => {
      throw new Error('internal detail');
    });

    const response = await sendRequest('GET', '/me', { token: 'token' });

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(response.body.message).not.toContain('internal detail');
    expect(logLines.join('')).toContain('internal detail');
  });
});

describe('a logged database error', () => {
  it('has neither the query parameters nor the address that PostgreSQL quotes', async () => {
    const query = database.execute(sql`select ${'private label'}::text, ${'visitor@example.test'}::uuid`);
    const error = await query.catch((rejection: unknown) => rejection);

    dependencies.logger.error({ error });

    expect(logLines.join('')).toContain('[email]');
    expect(logLines.join('')).not.toMatch(/private label|visitor@/);
  });
});

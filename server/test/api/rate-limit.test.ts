import { describe, expect, it, vi } from 'vitest';
import { countByStatus, runConcurrently } from '../support/concurrency.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { dependencies, sendRequest } = setUpTestApp({ SIGN_IN_LIMIT_PER_IP: '10' });

function requestCode(email: string, headers: Record<string, string> = {}) {
  return sendRequest('POST', '/auth/code', { body: { email, language: 'en' }, headers });
}

describe('POST /auth/code', () => {
  it('allows 5 of 8 concurrent requests for one email', async () => {
    const responses = await runConcurrently(8, () => requestCode('visitor@example.test'));

    expect(countByStatus(responses)).toEqual({ 204: 5, 429: 3 });
  });

  it('allows SIGN_IN_LIMIT_PER_IP requests from one IP address', async () => {
    const responses = await runConcurrently(12, (index) => requestCode(`guest-${index}@example.test`));

    expect(countByStatus(responses)).toEqual({ 204: 10, 429: 2 });
  });

  it('says when to retry, in the language of Accept-Language', async () => {
    await runConcurrently(5, () => requestCode('visitor@example.test'));

    const response = await requestCode('visitor@example.test', { 'Accept-Language': 'ja-JP' });

    expect(response.body).toEqual({ code: 'rate_limited', message: expect.stringMatching(/\d+分後/) });
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it("does not count a failed delivery against the email's limit", async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('421 Try again later'));
    await requestCode('visitor@example.test');

    const responses = await runConcurrently(5, () => requestCode('visitor@example.test'));

    expect(countByStatus(responses)).toEqual({ 204: 5 });
  });
});

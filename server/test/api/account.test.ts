import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { authTokens, favorites, likes, savedLocations, users } from '../../src/database/schema.ts';
import { countByStatus, runConcurrently } from '../support/concurrency.ts';
import { insertSpot, insertUser } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, sendRequest } = setUpTestApp();

describe('GET /me', () => {
  it('forbids caching', async () => {
    const { token } = await insertUser(database);

    const { headers } = await sendRequest('GET', '/me', { token });

    expect(headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('PATCH /me', () => {
  it('changes only the given field', async () => {
    const { token } = await insertUser(database, { displayName: 'Traveler', uiLanguage: 'en' });

    const response = await sendRequest('PATCH', '/me', { token, body: { uiLanguage: 'ko' } });

    expect(response.body).toMatchObject({ displayName: 'Traveler', uiLanguage: 'ko' });
  });

  it('ignores role, email and socialLinked', async () => {
    const { token, email } = await insertUser(database);

    const response = await sendRequest('PATCH', '/me', {
      token,
      body: { role: 'admin', email: 'other@example.test', socialLinked: true },
    });

    expect(response.body).toMatchObject({ role: 'visitor', email, socialLinked: false });
  });

  it('reports a 41-character displayName at its field, in the language of Accept-Language', async () => {
    const { token } = await insertUser(database);
    const headers = { 'Accept-Language': 'fr, ko;q=0.9, en;q=0.5' };

    const response = await sendRequest('PATCH', '/me', { token, headers, body: { displayName: 'a'.repeat(41) } });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { displayName: '40자 이내로 입력해 주세요.' } },
    });
  });
});

describe('DELETE /me', () => {
  it("deletes the user's records", async () => {
    await insertSpot(database, { id: 'castle' });
    const { token } = await insertUser(database);
    await sendRequest('PUT', '/likes/spot/castle', { token });
    await sendRequest('PUT', '/favorites/castle', { token });
    await sendRequest('PUT', `/saved-locations/${randomUUID()}`, {
      token,
      body: { label: 'Hotel', lat: 35, lng: 133 },
    });

    await sendRequest('DELETE', '/me', { token });

    const rowCounts = await Promise.all(
      [users, authTokens, likes, favorites, savedLocations].map((table) => database.$count(table)),
    );
    expect(rowCounts).toEqual([0, 0, 0, 0, 0]);
  });

  it("subtracts the user's likes from the counts", async () => {
    await insertSpot(database, { id: 'castle' });
    const deletedUser = await insertUser(database);
    const remainingUser = await insertUser(database);
    await sendRequest('PUT', '/likes/spot/castle', { token: deletedUser.token });
    await sendRequest('PUT', '/likes/spot/castle', { token: remainingUser.token });

    await sendRequest('DELETE', '/me', { token: deletedUser.token });

    const { body } = await sendRequest('GET', '/like-counts');
    expect(body.spots).toEqual({ castle: 1 });
  });

  it('leaves no count when likes race with the deletion of their users', async () => {
    await runConcurrently(20, async () => {
      const spot = await insertSpot(database);
      const { token } = await insertUser(database);
      await Promise.all([
        sendRequest('DELETE', '/me', { token }),
        sendRequest('PUT', `/likes/spot/${spot.id}`, { token }),
      ]);
    });

    const { body } = await sendRequest('GET', '/like-counts');

    expect(body.spots).toEqual({});
  });

  it('responds 409 to one of the only two administrators when both delete at once', async () => {
    const administrators = await runConcurrently(2, () => insertUser(database, { role: 'admin' }));

    const responses = await Promise.all(administrators.map(({ token }) => sendRequest('DELETE', '/me', { token })));

    expect(countByStatus(responses)).toEqual({ 204: 1, 409: 1 });
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { insertSpots, insertUser, updateSpot } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const ADDED_AT = '2026-05-01T00:00:00.000Z';

const { database, sendRequest } = setUpTestApp();
let token: string;

beforeEach(async () => {
  ({ token } = await insertUser(database));
  await insertSpots(database, [{ id: 'castle' }, { id: 'lake' }, { id: 'shrine' }]);
});

async function getFavorites() {
  const { body } = await sendRequest('GET', '/favorites', { token });
  return body.items;
}

function mergeFavorites(spotIds: string[]) {
  const items = spotIds.map((spotId) => ({ spotId, addedAt: ADDED_AT }));
  return sendRequest('POST', '/favorites/merge', { token, body: { items } });
}

describe('PUT /favorites/:spotId', () => {
  it('stores a repeated request once', async () => {
    await sendRequest('PUT', '/favorites/castle', { token });

    const response = await sendRequest('PUT', '/favorites/castle', { token });

    expect(response.status).toBe(204);
    expect(await getFavorites()).toMatchObject([{ spotId: 'castle' }]);
  });

  it('accepts a spot that was retired while the change was queued', async () => {
    await updateSpot(database, 'castle', { retiredAt: new Date() });

    await sendRequest('PUT', '/favorites/castle', { token });

    expect(await getFavorites()).toMatchObject([{ spotId: 'castle' }]);
  });

  it('responds 404 to an unknown spot', async () => {
    const response = await sendRequest('PUT', '/favorites/unknown', { token });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /favorites/:spotId', () => {
  it('removes only that spot', async () => {
    await mergeFavorites(['castle', 'lake']);

    await sendRequest('DELETE', '/favorites/castle', { token });

    expect(await getFavorites()).toEqual([{ spotId: 'lake', addedAt: ADDED_AT }]);
  });

  it("keeps another user's favorite", async () => {
    await mergeFavorites(['castle']);
    const otherUser = await insertUser(database);

    await sendRequest('DELETE', '/favorites/castle', { token: otherUser.token });

    expect(await getFavorites()).toHaveLength(1);
  });
});

describe('POST /favorites/merge', () => {
  it('returns 3 favorites when 2 stored and 2 sent have 1 in common', async () => {
    await mergeFavorites(['castle', 'lake']);

    const { body } = await mergeFavorites(['lake', 'shrine']);

    expect(body.items).toMatchObject([{ spotId: 'castle' }, { spotId: 'lake' }, { spotId: 'shrine' }]);
  });

  it('skips unknown and repeated spots', async () => {
    const { body } = await mergeFavorites(['castle', 'unknown', 'castle']);

    expect(body.items).toEqual([{ spotId: 'castle', addedAt: ADDED_AT }]);
  });

  it('accepts an empty list', async () => {
    const response = await mergeFavorites([]);

    expect(response).toMatchObject({ status: 200, body: { items: [] } });
  });
});

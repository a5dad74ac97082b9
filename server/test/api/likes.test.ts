import { describe, expect, it } from 'vitest';
import { runContentTransaction } from '../../src/catalog/content-transaction.ts';
import { getCatalogState } from '../../src/catalog/state.ts';
import { likes, spots } from '../../src/database/schema.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { insertCourse, insertSpot, insertUser } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, sendRequest } = setUpTestApp();

async function likeAsNewUser(path: string) {
  const user = await insertUser(database);
  await sendRequest('PUT', path, { token: user.token });
  return user;
}

describe.each([
  { type: 'spot', collection: 'spots', insertItem: insertSpot },
  { type: 'course', collection: 'courses', insertItem: insertCourse },
])('likes of a $type', ({ type, collection, insertItem }) => {
  const path = `/likes/${type}/target`;

  it('counts a repeated PUT once', async () => {
    await insertItem(database, { id: 'target' });
    const { token } = await likeAsNewUser(path);

    const response = await sendRequest('PUT', path, { token });

    expect(response.body).toEqual({ likeCount: 1 });
  });

  it('subtracts a repeated DELETE once', async () => {
    await insertItem(database, { id: 'target' });
    await likeAsNewUser(path);
    const { token } = await likeAsNewUser(path);
    await sendRequest('DELETE', path, { token });

    const response = await sendRequest('DELETE', path, { token });

    expect(response.body).toEqual({ likeCount: 1 });
  });

  it('responds 404 to a like of a draft', async () => {
    await insertItem(database, { id: 'target', published: false });
    const { token } = await insertUser(database);

    const response = await sendRequest('PUT', path, { token });

    expect(response.status).toBe(404);
  });

  it("lists only the user's own likes", async () => {
    await insertItem(database, { id: 'target' });
    await likeAsNewUser(path);
    const { token } = await likeAsNewUser(path);

    const response = await sendRequest('GET', '/likes', { token });

    expect(response.body).toEqual({ items: [{ targetType: type, targetId: 'target' }] });
  });

  it('includes the count in the catalog item', async () => {
    await insertItem(database, { id: 'target' });
    await likeAsNewUser(path);

    const response = await sendRequest('GET', `/${collection}`);

    expect(response.body.items).toMatchObject([{ likeCount: 1 }]);
  });
});

describe('GET /like-counts', () => {
  it('omits a count that returned to zero', async () => {
    await insertSpot(database, { id: 'castle' });
    await insertCourse(database, { id: 'castle' });
    await likeAsNewUser('/likes/spot/castle');
    const { token } = await likeAsNewUser('/likes/course/castle');
    await sendRequest('DELETE', '/likes/course/castle', { token });

    const response = await sendRequest('GET', '/like-counts');

    expect(response.body).toEqual({ spots: { castle: 1 }, courses: {} });
  });

  it('responds 304 to the current ETag', async () => {
    const { headers } = await sendRequest('GET', '/like-counts');

    const response = await sendRequest('GET', '/like-counts', {
      headers: { 'If-None-Match': String(headers.get('ETag')) },
    });

    expect(response.status).toBe(304);
  });
});

describe('a cached catalog page', () => {
  it('expires and shows a new like although no content changed', async () => {
    await insertSpot(database, { id: 'castle' });
    await sendRequest('GET', '/spots');

    await likeAsNewUser('/likes/spot/castle');

    await expect.poll(() => sendRequest('GET', '/spots')).toMatchObject({ body: { items: [{ likeCount: 1 }] } });
  });
});

describe('concurrency', () => {
  it('keeps the count equal to its rows when 20 users each send 9 overlapping toggles', async () => {
    await insertSpot(database, { id: 'castle' });
    await likeAsNewUser('/likes/spot/castle');

    await runConcurrently(20, async () => {
      const { token } = await insertUser(database);
      await runConcurrently(9, (index) =>
        sendRequest(index % 2 === 0 ? 'PUT' : 'DELETE', '/likes/spot/castle', { token }),
      );
    });

    const { body } = await sendRequest('GET', '/like-counts');
    expect(body.spots.castle).toBe(await database.$count(likes));
  });

  it('leaves the catalog revision unchanged', async () => {
    const spot = await insertSpot(database, { id: 'castle' });

    await likeAsNewUser('/likes/spot/castle');

    expect(await getCatalogState(database)).toMatchObject({ revision: spot.revision });
  });

  it("accepts a like while an editor's transaction locks the spot", async () => {
    await insertSpot(database, { id: 'castle' });
    const { token } = await insertUser(database);

    const response = await runContentTransaction(database, async (transaction, revision) => {
      await transaction.update(spots).set({ revision });
      return sendRequest('PUT', '/likes/spot/castle', { token });
    });

    expect(response.body).toEqual({ likeCount: 1 });
  });
});

import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { runContentTransaction } from '../../src/catalog/content-transaction.ts';
import { formatCursor } from '../../src/catalog/cursor.ts';
import { courseSchema, eventSchema, frameSchema, spotSchema } from '../../src/catalog/schemas.ts';
import { getCatalogState, rotateCatalogEpoch } from '../../src/catalog/state.ts';
import { spots } from '../../src/database/schema.ts';
import { createCatalogReplica } from '../support/catalog-replica.ts';
import { runConcurrently } from '../support/concurrency.ts';
import {
  createText,
  insertCourse,
  insertEvent,
  insertFrame,
  insertSpot,
  insertSpots,
  updateSpot,
} from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, sendRequest } = setUpTestApp();

describe.each([
  { path: '/spots', insertItem: insertSpot, schema: spotSchema },
  { path: '/courses', insertItem: insertCourse, schema: courseSchema },
  { path: '/events', insertItem: insertEvent, schema: eventSchema },
  { path: '/frames', insertItem: insertFrame, schema: frameSchema },
])('GET $path', ({ path, insertItem, schema }) => {
  it('omits drafts and retired items', async () => {
    await insertItem(database, { id: 'published' });
    await insertItem(database, { id: 'draft', published: false });
    await insertItem(database, { id: 'retired', retiredAt: new Date() });

    const { body } = await sendRequest('GET', path);

    expect(body).toMatchObject({ items: [{ id: 'published' }], removedIds: [], hasMore: false });
  });

  it('returns exactly the fields of its schema', async () => {
    await insertItem(database);

    const { body } = await sendRequest('GET', path);

    expect(body.items[0]).toEqual(schema.parse(body.items[0]));
  });
});

describe('a spot', () => {
  it('carries its news, newest first', async () => {
    const newsItem = { body: createText('お知らせ'), closure: null };
    const news = [
      { ...newsItem, id: 'older', postedAt: '2027-01-01' },
      { ...newsItem, id: 'newer', postedAt: '2027-02-01' },
    ];
    await insertSpot(database, { id: 'castle', news });

    const { body } = await sendRequest('GET', '/spots');

    expect(body.items[0].news).toMatchObject([{ id: 'newer', spotId: 'castle' }, { id: 'older' }]);
  });
});

describe('since', () => {
  async function getLatestCursor(): Promise<string> {
    const { body } = await sendRequest('GET', '/spots');
    return body.cursor;
  }

  function getChanges(cursor: string) {
    return sendRequest('GET', `/spots?since=${cursor}`);
  }

  it('returns an empty page and the same cursor when nothing changed', async () => {
    await insertSpot(database);
    const cursor = await getLatestCursor();

    const { body } = await getChanges(cursor);

    expect(body).toEqual({ items: [], removedIds: [], cursor, hasMore: false });
  });

  it('returns only the changed spot, although the page for that cursor was cached', async () => {
    await insertSpots(database, [{ id: 'changed' }, { id: 'unchanged' }]);
    const cursor = await getLatestCursor();
    await getChanges(cursor);
    await updateSpot(database, 'changed', { localPick: true });

    const { body } = await getChanges(cursor);

    expect(body.items).toMatchObject([{ id: 'changed', localPick: true }]);
  });

  it.each([
    ['unpublished', { published: false }],
    ['retired', { retiredAt: new Date() }],
  ])('lists a spot that was %s in removedIds', async (_, changes) => {
    await insertSpot(database, { id: 'castle' });
    const cursor = await getLatestCursor();
    await updateSpot(database, 'castle', changes);

    const { body } = await getChanges(cursor);

    expect(body).toMatchObject({ items: [], removedIds: ['castle'] });
  });

  it('returns a spot that was republished unedited', async () => {
    await insertSpot(database, { id: 'castle', published: false });
    const cursor = await getLatestCursor();
    await updateSpot(database, 'castle', { published: true });

    const { body } = await getChanges(cursor);

    expect(body.items).toMatchObject([{ id: 'castle' }]);
  });

  it('delivers 450 spots of one transaction in three pages, once each', async () => {
    await insertSpots(database, Array(450).fill({}));

    const { body: firstPage } = await sendRequest('GET', '/spots');
    const { body: secondPage } = await getChanges(firstPage.cursor);
    const { body: thirdPage } = await getChanges(secondPage.cursor);

    const pages = [firstPage, secondPage, thirdPage];
    expect(pages.map((page) => page.items.length)).toEqual([200, 200, 50]);
    expect(pages.map((page) => page.hasMore)).toEqual([true, true, false]);
    expect(new Set(pages.flatMap((page) => page.items).map((item) => item.id)).size).toBe(450);
  });

  it('loses no spot when slow and fast transactions overlap with syncs', async () => {
    const template = await insertSpot(database, { published: false });
    const replica = createCatalogReplica(sendRequest);

    const writes = runConcurrently(8, (index) =>
      runContentTransaction(database, async (transaction, revision) => {
        await transaction.insert(spots).values({ ...template, id: `spot-${index}`, published: true, revision });
        await sleep((8 - index) * 10);
      }),
    );
    while ((await database.$count(spots)) <= 8) await replica.sync();
    await writes;
    await replica.sync();

    expect(replica.spotsById.size).toBe(8);
  });

  it('responds 410 to a malformed cursor', async () => {
    const response = await getChanges('2027-01-01T00:00:00Z');

    expect(response).toMatchObject({ status: 410, body: { code: 'unknown_cursor' } });
  });

  it('responds 410 to a cursor of an earlier epoch', async () => {
    const cursor = await getLatestCursor();
    await rotateCatalogEpoch(database);

    const response = await getChanges(cursor);

    expect(response.status).toBe(410);
  });

  it('responds 410 to a cursor ahead of the catalog', async () => {
    const { epoch, revision } = await getCatalogState(database);

    const response = await getChanges(formatCursor({ epoch, revision: revision + 2, id: '' }));

    expect(response.status).toBe(410);
  });
});

describe('transport', () => {
  it('sends the same page gzipped when Accept-Encoding allows it', async () => {
    await insertSpot(database);
    const plainResponse = await sendRequest('GET', '/spots');

    const response = await sendRequest('GET', '/spots', { headers: { 'Accept-Encoding': 'br, gzip' } });

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(gunzipSync(response.bytes)).toEqual(plainResponse.bytes);
  });

  it('responds 304 to the current ETag', async () => {
    const { headers } = await sendRequest('GET', '/spots');

    const response = await sendRequest('GET', '/spots', { headers: { 'If-None-Match': String(headers.get('ETag')) } });

    expect(response.status).toBe(304);
  });

  it('responds 200 to an ETag from before a change', async () => {
    const { headers } = await sendRequest('GET', '/spots');
    await insertSpot(database);

    const response = await sendRequest('GET', '/spots', { headers: { 'If-None-Match': String(headers.get('ETag')) } });

    expect(response.status).toBe(200);
  });
});

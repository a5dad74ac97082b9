import { describe, expect, it } from 'vitest';
import { EDITOR_NAME, setUpAdminApp } from '../support/admin-app.ts';
import { createCourseFields, createEventFields, createFrameFields, createSpotFields } from '../support/admin-fields.ts';
import { createPortraitOverlay } from '../support/admin-files.ts';
import { createText, insertCourse, insertEvent, insertSpot, insertSpots } from '../support/fixtures.ts';

const { database, sendRequest, sendAdminRequest, getAdminBody, uploadFile, editItem } = setUpAdminApp();

async function prepareCourseFields() {
  const stops = await insertSpots(database, [{}, { lat: 35.48 }]);
  return createCourseFields(stops.map((spot) => spot.id));
}

async function prepareFrameFields() {
  const response = await uploadFile('/frame-overlays', await createPortraitOverlay());
  return createFrameFields(response.body.url);
}

describe.each([
  { collection: 'spots', nameField: 'name', prepareFields: createSpotFields },
  { collection: 'courses', nameField: 'title', prepareFields: prepareCourseFields },
  { collection: 'events', nameField: 'title', prepareFields: createEventFields },
  { collection: 'frames', nameField: 'name', prepareFields: prepareFrameFields },
])('$collection', ({ collection, nameField, prepareFields }) => {
  const renaming = { [nameField]: createText('新しい名前') };

  async function createItem(published = true) {
    const { body } = await sendAdminRequest('POST', `/${collection}`, { ...(await prepareFields()), published });
    return { id: body.id, path: `/${collection}/${String(body.id)}` };
  }

  async function getVisibleItems() {
    return (await sendRequest('GET', `/${collection}`)).body.items;
  }

  it('shows a new published item to visitors', async () => {
    const { id } = await createItem();

    expect(await getVisibleItems()).toMatchObject([{ id }]);
  });

  it('hides a new draft from visitors', async () => {
    await createItem(false);

    expect(await getVisibleItems()).toEqual([]);
  });

  it('delivers an edit in the next sync', async () => {
    const { path } = await createItem();
    const { cursor } = (await sendRequest('GET', `/${collection}`)).body;

    await editItem(path, renaming);

    const response = await sendRequest('GET', `/${collection}?since=${String(cursor)}`);
    expect(response.body.items).toMatchObject([renaming]);
  });

  it('publishes two drafts in one request', async () => {
    const ids = [(await createItem(false)).id, (await createItem(false)).id];

    await sendAdminRequest('POST', `/${collection}/publication`, { ids, published: true });

    expect(await getVisibleItems()).toHaveLength(2);
  });

  it('delivers a retired item in the removedIds of the next sync', async () => {
    const { id, path } = await createItem();
    const { cursor } = (await sendRequest('GET', `/${collection}`)).body;

    await sendAdminRequest('POST', `${path}/retire`);

    const response = await sendRequest('GET', `/${collection}?since=${String(cursor)}`);
    expect(response.body.removedIds).toEqual([id]);
  });

  it('restores a retired item as a draft', async () => {
    const { path } = await createItem();
    await sendAdminRequest('POST', `${path}/retire`);

    const response = await sendAdminRequest('POST', `${path}/restore`);

    expect(response.body.status).toBe('draft');
  });

  it('records the action and author of each change, newest first', async () => {
    const { path } = await createItem();

    await editItem(path, renaming);

    expect((await getAdminBody(`${path}/versions`)).items).toMatchObject([
      { action: 'update', authorName: EDITOR_NAME, fields: renaming },
      { action: 'create', authorName: EDITOR_NAME },
    ]);
  });

  it('records no version for a save without changes', async () => {
    const { path } = await createItem();

    await editItem(path, {});

    expect((await getAdminBody(`${path}/versions`)).items).toHaveLength(1);
  });

  it('returns 404 for an unknown ID', async () => {
    const response = await sendAdminRequest('GET', `/${collection}/unknown`);

    expect(response.status).toBe(404);
  });
});

describe('two editors with the same spot loaded', () => {
  const accessChange = { access: createText('松江駅からバスで10分') };
  const nameChange = { name: createText('松江城', { ko: '마쓰에성' }) };

  async function loadSpot() {
    await insertSpot(database, { id: 'castle' });
    return getAdminBody('/spots/castle');
  }

  it('get 409 for the second save', async () => {
    const loadedSpot = await loadSpot();
    await sendAdminRequest('PUT', '/spots/castle', { ...loadedSpot, ...accessChange });

    const response = await sendAdminRequest('PUT', '/spots/castle', { ...loadedSpot, ...nameChange });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_revision' } });
  });

  it('keep both changes when the second resubmits on the current revision', async () => {
    const loadedSpot = await loadSpot();
    await sendAdminRequest('PUT', '/spots/castle', { ...loadedSpot, ...accessChange });
    await sendAdminRequest('PUT', '/spots/castle', { ...loadedSpot, ...nameChange });

    const response = await editItem('/spots/castle', nameChange);

    expect(response.body).toMatchObject({ ...accessChange, ...nameChange });
  });

  it('get one 200 and one 409 for simultaneous saves', async () => {
    const loadedSpot = await loadSpot();

    const responses = await Promise.all(
      [accessChange, nameChange].map((change) =>
        sendAdminRequest('PUT', '/spots/castle', { ...loadedSpot, ...change }),
      ),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
  });
});

describe('history of starter content', () => {
  it('restores the text from before the first edit', async () => {
    await insertSpot(database, { id: 'castle', sights: createText('国宝の天守') });
    await editItem('/spots/castle', { sights: createText('誤った文章') });
    const { items: versions } = await getAdminBody('/spots/castle/versions');

    const response = await editItem('/spots/castle', versions.at(-1).fields);

    expect(response.body.sights.ja).toBe('国宝の天守');
  });
});

describe('POST /admin/spots/publication', () => {
  it('publishes nothing when one ID is unknown', async () => {
    await insertSpot(database, { id: 'castle', published: false });

    await sendAdminRequest('POST', '/spots/publication', { ids: ['castle', 'unknown'], published: true });

    expect((await getAdminBody('/spots/castle')).status).toBe('draft');
  });

  it('returns 409 for a retired spot', async () => {
    await insertSpot(database, { id: 'castle', published: false, retiredAt: new Date() });

    const response = await sendAdminRequest('POST', '/spots/publication', { ids: ['castle'], published: true });

    expect(response).toMatchObject({ status: 409, body: { code: 'item_retired' } });
  });
});

describe('GET /admin/spots/:id/usages', () => {
  it('returns the courses and events that refer to the spot, without retired ones', async () => {
    await insertSpot(database, { id: 'castle' });
    await insertCourse(database, { id: 'walk', stopSpotIds: ['moat', 'castle'] });
    await insertCourse(database, { stopSpotIds: ['moat', 'castle'], retiredAt: new Date() });
    await insertEvent(database, { id: 'festival', venueSpotId: 'castle' });
    await insertEvent(database);

    const usages = await getAdminBody('/spots/castle/usages');

    expect(usages).toMatchObject({ courses: [{ id: 'walk' }], events: [{ id: 'festival' }] });
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { SavedLocation } from '../../src/saved-locations/schemas.ts';
import { countByStatus, runConcurrently } from '../support/concurrency.ts';
import { insertUser } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, sendRequest } = setUpTestApp();
let token: string;

beforeEach(async () => {
  ({ token } = await insertUser(database));
});

function createLocation(overrides: Partial<SavedLocation> = {}) {
  return {
    id: randomUUID(),
    label: 'My hotel',
    lat: 35.3606,
    lng: 132.75558,
    createdAt: '2026-05-01T00:00:00.000Z',
    ...overrides,
  };
}

function createLocations(locationCount: number) {
  return Array.from({ length: locationCount }, (_, index) => createLocation({ label: `Location ${index}` }));
}

function putLocation({ id, ...body }: SavedLocation, headers = {}) {
  return sendRequest('PUT', `/saved-locations/${id}`, { token, body, headers });
}

function mergeLocations(items: SavedLocation[]) {
  return sendRequest('POST', '/saved-locations/merge', { token, body: { items } });
}

async function getLocations() {
  const { body } = await sendRequest('GET', '/saved-locations', { token });
  return body.items;
}

describe('PUT /saved-locations/:id', () => {
  it('stores one location when the request is retried', async () => {
    const location = createLocation();
    await putLocation(location);

    await putLocation(location);

    expect(await getLocations()).toEqual([location]);
  });

  it('keeps createdAt when the label changes', async () => {
    const location = createLocation();
    await putLocation(location);
    const body = { label: 'Parking', lat: location.lat, lng: location.lng };

    const response = await sendRequest('PUT', `/saved-locations/${location.id}`, { token, body });

    expect(response.body).toEqual({ ...location, label: 'Parking' });
  });

  it.each([
    { description: '40 emoji', label: '🏯'.repeat(40), expectedStatus: 200 },
    { description: '41 letters', label: 'a'.repeat(41), expectedStatus: 422 },
    { description: 'only spaces', label: ' \u3000', expectedStatus: 422 },
    { description: 'a NUL character', label: 'a\0b', expectedStatus: 422 },
  ])('responds $expectedStatus to a label with $description', async ({ label, expectedStatus }) => {
    const response = await putLocation(createLocation({ label }));

    expect(response.status).toBe(expectedStatus);
  });

  it('responds 409 to the 201st location, in the language of Accept-Language', async () => {
    await mergeLocations(createLocations(200));

    const response = await putLocation(createLocation(), { 'Accept-Language': 'zh-CN' });

    expect(response.status).toBe(409);
    expect(response.body).toEqual({ code: 'saved_location_limit', message: expect.stringContaining('200个地点') });
  });

  it('renames a location when the user holds 200', async () => {
    const location = createLocation();
    await mergeLocations([location, ...createLocations(199)]);

    const response = await putLocation({ ...location, label: 'Parking' });

    expect(response.status).toBe(200);
  });

  it('accepts 3 of 40 concurrent locations when the user holds 197', async () => {
    await mergeLocations(createLocations(197));

    const responses = await runConcurrently(40, () => putLocation(createLocation()));

    expect(countByStatus(responses)).toEqual({ 200: 3, 409: 37 });
  });
});

describe('DELETE /saved-locations/:id', () => {
  it('removes the location', async () => {
    const location = createLocation();
    await putLocation(location);

    await sendRequest('DELETE', `/saved-locations/${location.id}`, { token });

    expect(await getLocations()).toEqual([]);
  });
});

describe('ownership', () => {
  it.each(['PUT', 'DELETE'])("leaves a location unchanged by another user's %s of its ID", async (method) => {
    const location = createLocation();
    await putLocation(location);
    const otherUser = await insertUser(database);

    await sendRequest(method, `/saved-locations/${location.id}`, {
      token: otherUser.token,
      body: { ...location, label: 'Other' },
    });

    expect(await getLocations()).toEqual([location]);
  });
});

describe('POST /saved-locations/merge', () => {
  it.each([
    { difference: 'the sixth decimal', overrides: { lat: 35.360601 }, expectedCount: 1 },
    { difference: 'the fifth decimal', overrides: { lat: 35.36061 }, expectedCount: 2 },
    { difference: 'the label', overrides: { label: 'Parking' }, expectedCount: 2 },
  ])('keeps $expectedCount of two locations that differ in $difference', async ({ overrides, expectedCount }) => {
    await putLocation(createLocation());

    const { body } = await mergeLocations([createLocation(overrides)]);

    expect(body.items).toHaveLength(expectedCount);
  });

  it('accepts an item without createdAt, as PUT does', async () => {
    const { createdAt, ...item } = createLocation();

    const { body } = await sendRequest('POST', '/saved-locations/merge', { token, body: { items: [item] } });

    expect(body.items).toEqual([{ ...item, createdAt: expect.any(String) }]);
  });

  it('keeps a later rename when the merge is retried', async () => {
    const location = createLocation();
    await mergeLocations([location]);
    await putLocation({ ...location, label: 'Parking' });

    const { body } = await mergeLocations([location]);

    expect(body).toEqual({ items: [{ ...location, label: 'Parking' }], rejectedIds: [] });
  });

  it('returns the IDs above the limit in rejectedIds', async () => {
    const excessLocation = createLocation();

    const { body } = await mergeLocations([...createLocations(200), excessLocation]);

    expect(body.items).toHaveLength(200);
    expect(body.rejectedIds).toEqual([excessLocation.id]);
  });
});

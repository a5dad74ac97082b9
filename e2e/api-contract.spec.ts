// Runs the app's API client against both the fake API and the real server, so that the two cannot drift apart.
import { expect, test } from '@playwright/test';

import type { ApiClient } from '@/services/api-client';
import type { CatalogItem, CollectionName } from '@/services/api-types';
import { downloadCollection } from '@/services/catalog-sync';
import { createFakeApi } from '@test/fake-api';
import {
  createCourse,
  createEvent,
  createFrame,
  createSavedLocation,
  createSavedLocations,
  createSpot,
} from '@test/fixtures';

import { createClient, createSignedInClient, generateEmail, REAL_BACKEND, type Backend } from './support/accounts';

// Starter spots that no other test likes or edits.
const SPOT_ID = 'gesshoji';
const OTHER_SPOT_ID = 'miho-jinja';
const LIKE_TARGET = { targetType: 'spot', targetId: SPOT_ID } as const;
const ADDED_AT = '2026-04-01T00:00:00.000Z';

const FAKE_CONTENT = {
  spots: [createSpot({ id: SPOT_ID, photos: ['/media/a'] }), createSpot({ id: OTHER_SPOT_ID })],
  courses: [createCourse()],
  events: [createEvent()],
  frames: [createFrame()],
};

function getFieldNames(items: CatalogItem<CollectionName>[]) {
  return Object.keys({ ...items[0] }).sort();
}

function defineCatalogTests(backend: Backend) {
  const api = createClient(backend);

  for (const name of ['spots', 'courses', 'events', 'frames'] as const) {
    test(`GET /${name} returns items with the fixture's fields`, async () => {
      const { items } = await api.getCatalogPage(name);

      expect(getFieldNames(items)).toEqual(getFieldNames(FAKE_CONTENT[name]));
    });
  }

  test('GET /spots omits an unchanged spot after its cursor', async () => {
    const { cursor } = await downloadCollection(api, 'spots', null);

    const { items } = await api.getCatalogPage('spots', cursor);

    expect(items.map(({ id }) => id)).not.toContain(SPOT_ID);
  });

  test('GET /spots responds to an unknown cursor with 410', async () => {
    await expect(api.getCatalogPage('spots', 'unknown')).rejects.toMatchObject({ status: 410, code: 'unknown_cursor' });
  });

  test('GET /media-sizes lists both sizes of a photo', async () => {
    const { items } = await api.getMediaSizes();

    expect(items[0]).toEqual({
      url: expect.stringMatching(/^\/media\//),
      detailBytes: expect.any(Number),
      listBytes: expect.any(Number),
    });
  });
}

function defineSignInTests(backend: Backend) {
  const api = createClient(backend);

  async function requestCode() {
    const email = generateEmail();
    await api.requestSignInCode(email, 'ko');
    return { email, code: await backend.getSignInCode(email) };
  }

  test('POST /auth/code responds to a malformed address with 422', async () => {
    await expect(api.requestSignInCode('visitor', 'en')).rejects.toMatchObject({
      status: 422,
      code: 'validation_failed',
    });
  });

  test('POST /auth/verify creates a visitor with the language of the code', async () => {
    const { email, code } = await requestCode();

    const { user } = await api.verifySignInCode(email, code);

    expect(user).toMatchObject({
      email,
      displayName: email.split('@')[0],
      uiLanguage: 'ko',
      socialLinked: false,
      role: 'visitor',
    });
  });

  test('POST /auth/verify responds to a used code with 401', async () => {
    const { email, code } = await requestCode();
    await api.verifySignInCode(email, code);

    await expect(api.verifySignInCode(email, code)).rejects.toMatchObject({ status: 401, code: 'invalid_code' });
  });

  test('POST /auth/verify rejects the right code after five wrong ones', async () => {
    const { email, code } = await requestCode();
    await Promise.allSettled(Array.from({ length: 5 }, () => api.verifySignInCode(email, 'wrong')));

    await expect(api.verifySignInCode(email, code)).rejects.toMatchObject({ status: 401 });
  });
}

function defineAccountTests(signIn: () => Promise<ApiClient>) {
  for (const operation of ['revokeToken', 'deleteAccount'] as const) {
    test(`GET /me responds with 401 after ${operation}`, async () => {
      const api = await signIn();

      await api[operation]();

      await expect(api.getProfile()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    });
  }

  test('PATCH /me changes only the given field', async () => {
    const api = await signIn();

    const user = await api.updateProfile({ displayName: 'Traveler' });

    expect(user).toMatchObject({ displayName: 'Traveler', uiLanguage: 'en' });
  });

  test('PUT /likes counts a repeated like once', async () => {
    const api = await signIn();
    const { likeCount } = await api.setLike(LIKE_TARGET, true);

    await api.setLike(LIKE_TARGET, true);

    expect((await api.getLikeCounts()).spots[SPOT_ID]).toBe(likeCount);
    expect(await api.getLikes()).toEqual({ items: [LIKE_TARGET] });
  });

  test('DELETE /likes subtracts the like', async () => {
    const api = await signIn();
    const { likeCount } = await api.setLike(LIKE_TARGET, true);

    expect(await api.setLike(LIKE_TARGET, false)).toEqual({ likeCount: likeCount - 1 });
  });

  test('PUT /likes responds to an unknown course with 404', async () => {
    const api = await signIn();

    await expect(api.setLike({ targetType: 'course', targetId: 'unknown' }, true)).rejects.toMatchObject({
      status: 404,
    });
  });
}

function defineFavoriteTests(signIn: () => Promise<ApiClient>) {
  test('PUT and DELETE /favorites are idempotent', async () => {
    const api = await signIn();

    for (const spotId of [SPOT_ID, SPOT_ID, OTHER_SPOT_ID]) await api.putFavorite(spotId);
    for (const spotId of [OTHER_SPOT_ID, OTHER_SPOT_ID]) await api.deleteFavorite(spotId);

    expect((await api.getFavorites()).items).toMatchObject([{ spotId: SPOT_ID }]);
  });

  test('PUT /favorites responds to an unknown spot with 404', async () => {
    const api = await signIn();

    await expect(api.putFavorite('unknown')).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  test('POST /favorites/merge skips duplicates and unknown spots', async () => {
    const api = await signIn();
    await api.putFavorite(SPOT_ID);

    const { items } = await api.mergeFavorites(
      [SPOT_ID, OTHER_SPOT_ID, 'unknown'].map((spotId) => ({ spotId, addedAt: ADDED_AT })),
    );

    expect(items.map(({ spotId }) => spotId).sort()).toEqual([SPOT_ID, OTHER_SPOT_ID]);
  });
}

function defineSavedLocationTests(signIn: () => Promise<ApiClient>) {
  const hotel = createSavedLocation();

  async function signInAtLimit() {
    const api = await signIn();
    await api.mergeSavedLocations([hotel, ...createSavedLocations(199)]);
    return api;
  }

  test('PUT /saved-locations with a known ID renames it, even at the limit', async () => {
    const api = await signInAtLimit();

    await api.putSavedLocation({ ...hotel, label: 'Ryokan' });

    expect((await api.getSavedLocations()).items).toContainEqual({ ...hotel, label: 'Ryokan' });
  });

  test('PUT /saved-locations responds with 409 above 200', async () => {
    const api = await signInAtLimit();

    await expect(api.putSavedLocation(createSavedLocation())).rejects.toMatchObject({
      status: 409,
      code: 'saved_location_limit',
    });
  });

  test('PUT /saved-locations accepts a label of 40 code points', async () => {
    const api = await signIn();
    const location = { ...hotel, label: '🏯'.repeat(40) };

    expect(await api.putSavedLocation(location)).toEqual(location);
  });

  test('PUT /saved-locations responds to a label of 41 characters with 422', async () => {
    const api = await signIn();

    await expect(api.putSavedLocation({ ...hotel, label: 'a'.repeat(41) })).rejects.toMatchObject({ status: 422 });
  });

  test('DELETE /saved-locations is idempotent', async () => {
    const api = await signIn();
    await api.putSavedLocation(hotel);

    await api.deleteSavedLocation(hotel.id);
    await api.deleteSavedLocation(hotel.id);

    expect(await api.getSavedLocations()).toEqual({ items: [] });
  });

  test('POST /saved-locations/merge skips duplicates and rejects the rest above 200', async () => {
    const api = await signInAtLimit();
    const duplicate = createSavedLocation({ lat: hotel.lat + 0.000001 });
    const station = createSavedLocation({ label: 'Station' });

    const { rejectedIds } = await api.mergeSavedLocations([duplicate, { ...hotel, label: 'Ryokan' }, station]);

    expect(rejectedIds).toEqual([station.id]);
  });
}

const BACKENDS: Record<string, Backend> = { 'fake API': createFakeApi(FAKE_CONTENT), 'real server': REAL_BACKEND };

for (const [backendName, backend] of Object.entries(BACKENDS)) {
  test.describe(backendName, () => {
    const signIn = () => createSignedInClient(generateEmail(), backend);

    defineCatalogTests(backend);
    defineSignInTests(backend);
    defineAccountTests(signIn);
    defineFavoriteTests(signIn);
    defineSavedLocationTests(signIn);
  });
}

// version-1.json is what a device that ran release 1.0 holds. Never edit it: a failure here calls for a migration.
import { getLikeCount, isTargetLiked } from '@/lib/likes';
import { listOverlayFiles, listPhotoFiles } from '@/lib/media-files';
import { createAppStores } from '@/store/create-app-stores';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { createCourse, createEvent, createFrame, createSpot } from '@test/fixtures';
import { getFavoriteIds, getLocationLabels, OTHER_EMAIL, signIn } from '@test/launch-stores';
import { fileNames, secureStorage, storage } from '@test/stored-data/version-1.json';

const OTHER_USER_ID = '7d2e9a40-3b5c-4f8e-a1d7-2e6b9c4f0a22';

async function launchWithStoredData() {
  const api = createFakeApi();
  const device = createFakeDevice();
  for (const [key, envelope] of Object.entries(storage)) device.storage.set(key, JSON.stringify(envelope));
  for (const [key, value] of Object.entries(secureStorage)) await device.secureStorage.setItem(key, value);
  for (const name of fileNames) await device.files.storeFile(`file:///cache/${name}`, name);

  const readSpy = jest.spyOn(device.storage, 'getString');
  const stores = createAppStores({ device, apiBaseUrl: 'https://api.example.test', httpAdapter: api.httpAdapter });
  return { api, stores, readKeys: readSpy.mock.calls.map(([key]) => key) };
}

describe('a launch with version 1 data', () => {
  it('reads exactly the keys of the fixture', async () => {
    const { readKeys } = await launchWithStoredData();

    expect(readKeys.sort()).toEqual(Object.keys(storage).sort());
  });

  describe.each([
    ['spots', createSpot()],
    ['courses', createCourse()],
    ['events', createEvent()],
    ['frames', createFrame()],
  ] as const)('cached %s', (name, currentItem) => {
    it('keep their content', async () => {
      const { stores } = await launchWithStoredData();

      expect(stores.catalog.getState()[name]).toMatchObject(storage[`catalog-${name}`].value.items);
    });

    it('have every field of the current API', async () => {
      const { stores } = await launchWithStoredData();

      const [cachedItem] = stores.catalog.getState()[name];

      expect(Object.keys({ ...cachedItem }).sort()).toEqual(Object.keys(currentItem).sort());
    });
  });

  it.each([
    ['preferences', storage.preferences.value],
    ['arSettings', storage['ar-settings'].value],
    ['courseProgress', { walk: storage['course-walk'].value }],
    ['catalog', { removedSpotNames: storage['removed-spot-names'].value }],
    ['connection', { lastSyncedAtMs: storage['last-synced-at'].value }],
    ['offlineDownload', storage['offline-download'].value],
    ['session', { session: { ...storage['session-profile'].value, token: secureStorage['session-token'] } }],
  ] as const)('restores the %s store', async (storeName, expectedState) => {
    const { stores } = await launchWithStoredData();

    expect(stores[storeName].getState()).toMatchObject(expectedState);
  });

  it('restores a like and its count', async () => {
    const { stores } = await launchWithStoredData();

    const likes = stores.likes.getState();

    expect(isTargetLiked(likes, { targetType: 'spot', targetId: 'matsue-castle' })).toBe(true);
    expect(getLikeCount(likes, 'spot', { id: 'matsue-castle', likeCount: 0 })).toBe(7);
  });

  it('finds every downloaded file', async () => {
    const { stores } = await launchWithStoredData();
    const { spots, frames } = stores.catalog.getState();

    const mediaFiles = [...listOverlayFiles(frames), ...listPhotoFiles(spots)];

    expect(stores.media.getState().getMissingFiles(mediaFiles)).toEqual([]);
  });

  it('lists anonymous, synced and queued favorites, except one with a queued deletion', async () => {
    const { stores } = await launchWithStoredData();

    expect(getFavoriteIds(stores)).toEqual(['anonymous', 'merged', 'queued', 'synced']);
  });

  it('lists anonymous, synced, queued and rejected saved locations, except one with a queued deletion', async () => {
    const { stores } = await launchWithStoredData();

    expect(getLocationLabels(stores)).toEqual(['Anonymous', 'Merged', 'Queued', 'Rejected', 'Synced']);
  });

  it('sends another user’s unsent saved location when that user signs in', async () => {
    const { api, stores } = await launchWithStoredData();
    const account = api.getAccount(OTHER_EMAIL);
    account.user.id = OTHER_USER_ID;

    await signIn(stores, api, OTHER_EMAIL);

    const { pendingMutations } = storage['user-records'].value.replicasByUserId[OTHER_USER_ID];
    expect(account.savedLocations).toEqual(pendingMutations.map(({ location }) => location));
  });
});

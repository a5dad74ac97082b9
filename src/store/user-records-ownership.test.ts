import { createFakeApi } from '@test/fake-api';
import { createSavedLocation, createSavedLocations, createSpot } from '@test/fixtures';
import {
  EMAIL,
  flushPromises,
  getFavoriteIds,
  getLocationLabels,
  launchStores,
  OTHER_EMAIL,
  signIn,
  syncStores,
} from '@test/launch-stores';

const ADDED_AT = '2027-01-01T00:00:00.000Z';
const hotel = createSavedLocation({ label: 'My hotel', lat: 35.361501 });

function launchAnonymous() {
  const api = createFakeApi({ spots: ['a', 'b', 'c'].map((id) => createSpot({ id })) });
  const stores = launchStores(api);
  return { api, stores, records: stores.userRecords.getState() };
}

describe('merge on sign-in', () => {
  it('combines anonymous a and b with the account’s b and c', async () => {
    const { api, stores, records } = launchAnonymous();
    api.getAccount(EMAIL).favorites = ['b', 'c'].map((spotId) => ({ spotId, addedAt: ADDED_AT }));
    ['a', 'b'].forEach((spotId) => records.toggleFavorite(spotId));

    await signIn(stores, api);

    expect(getFavoriteIds(stores)).toEqual(['a', 'b', 'c']);
  });

  it.each([
    ['the same label and coordinates to 5 decimals', { lat: 35.361502 }, 1],
    ['another label', { label: 'Lobby' }, 2],
    ['other coordinates', { lat: 35.36152 }, 2],
  ])('given a saved location with %s (%j), keeps %i', async (_name, difference, expectedCount) => {
    const { api, stores, records } = launchAnonymous();
    api.getAccount(EMAIL).savedLocations = [hotel];
    records.putSavedLocation({ ...hotel, id: crypto.randomUUID(), ...difference });

    await signIn(stores, api);

    expect(stores.userRecords.getState().savedLocations).toHaveLength(expectedCount);
  });

  it('marks a saved location above the limit as rejected and keeps it', async () => {
    const { api, stores, records } = launchAnonymous();
    api.getAccount(EMAIL).savedLocations = createSavedLocations(200);
    records.putSavedLocation(hotel);

    await signIn(stores, api);

    expect(stores.userRecords.getState().savedLocations).toHaveLength(201);
    expect(stores.userRecords.getState().rejectedLocationIds).toEqual([hotel.id]);
  });

  it('also merges records made after a sign-out', async () => {
    const { api, stores, records } = launchAnonymous();
    await signIn(stores, api);
    stores.session.getState().signOut();
    records.toggleFavorite('a');

    await signIn(stores, api);

    expect(api.getAccount(EMAIL).favorites).toMatchObject([{ spotId: 'a' }]);
  });

  it('does not give records whose merge failed to the next user', async () => {
    const { api, stores, records } = launchAnonymous();
    records.toggleFavorite('a');
    api.setNetworkBehavior(({ path }) => (path === '/favorites/merge' ? 'offline' : 'online'));
    await signIn(stores, api);
    stores.session.getState().signOut();
    api.setNetworkBehavior('online');

    await signIn(stores, api, OTHER_EMAIL);

    expect(getFavoriteIds(stores)).toEqual([]);
  });
});

describe.each(['/saved-locations/merge', '/saved-locations'])(
  'a duplicate of a saved location in the account, when the connection is lost at %s',
  (failingPath) => {
    async function interruptMerge() {
      const { api, stores, records } = launchAnonymous();
      api.getAccount(EMAIL).savedLocations = [hotel];
      records.putSavedLocation({ ...hotel, id: crypto.randomUUID() });
      api.setNetworkBehavior(({ path }) => (path === failingPath ? 'offline' : 'online'));
      await signIn(stores, api);
      api.setNetworkBehavior('offline');
      return { api, stores, records: stores.userRecords.getState() };
    }

    it('renames the account’s location after an offline rename', async () => {
      const { api, stores, records } = await interruptMerge();
      records.savedLocations.forEach((location) => records.putSavedLocation({ ...location, label: 'Ryokan' }));

      await syncStores(launchStores(api.createConnection(), stores.device));

      expect(api.getAccount(EMAIL).savedLocations).toEqual([{ ...hotel, label: 'Ryokan' }]);
    });

    it('deletes the account’s location after an offline deletion', async () => {
      const { api, stores, records } = await interruptMerge();
      records.savedLocations.forEach(({ id }) => records.deleteSavedLocation(id));

      await syncStores(launchStores(api.createConnection(), stores.device));

      expect(api.getAccount(EMAIL).savedLocations).toEqual([]);
    });
  },
);

describe('sign-out', () => {
  it('removes the synced records from storage', async () => {
    const { api, stores, records } = launchAnonymous();
    records.putSavedLocation(hotel);
    await signIn(stores, api);

    stores.session.getState().signOut();

    expect(stores.device.storage.getString('user-records')).not.toContain(hotel.label);
  });

  it('discards a list that arrives afterwards', async () => {
    const { api, stores, records } = launchAnonymous();
    records.putSavedLocation(hotel);
    await signIn(stores, api);
    const releaseResponses = api.deferResponses();
    const sync = syncStores(stores);
    await flushPromises();

    stores.session.getState().signOut();
    releaseResponses();
    await sync;

    expect(stores.device.storage.getString('user-records')).not.toContain(hotel.label);
  });
});

describe('an unsent saved location after a 401', () => {
  async function rejectToken() {
    const { api, stores, records } = launchAnonymous();
    await signIn(stores, api);
    api.revokeTokens(EMAIL);
    records.putSavedLocation(hotel);
    await flushPromises();
    return { api, stores };
  }

  it('is hidden while signed out', async () => {
    const { stores } = await rejectToken();

    expect(getLocationLabels(stores)).toEqual([]);
  });

  it('never reaches another user', async () => {
    const { api, stores } = await rejectToken();

    await signIn(stores, api, OTHER_EMAIL);

    expect(getLocationLabels(stores)).toEqual([]);
    expect(api.getAccount(OTHER_EMAIL).savedLocations).toEqual([]);
  });

  it('reaches its owner’s account after another user has signed in and out', async () => {
    const { api, stores } = await rejectToken();
    await signIn(stores, api, OTHER_EMAIL);
    stores.session.getState().signOut();

    await signIn(stores, api, EMAIL);

    expect(api.getAccount(EMAIL).savedLocations).toEqual([hotel]);
  });
});

describe('account deletion', () => {
  it('removes unsent records from storage', async () => {
    const { api, stores, records } = launchAnonymous();
    await signIn(stores, api);
    api.setNetworkBehavior(({ path }) => (path === '/me' ? 'online' : 'offline'));
    records.putSavedLocation(hotel);

    await stores.session.getState().deleteAccount();

    expect(stores.device.storage.getString('user-records')).not.toContain(hotel.label);
  });
});

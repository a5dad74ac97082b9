import { createFakeApi, type FakeApi } from '@test/fake-api';
import { CAPTIVE_PORTAL_RESPONSE, SERVER_ERROR_RESPONSE } from '@test/fake-api/connection';
import { SAVED_LOCATION_LIMIT_MESSAGE, UNKNOWN_SPOT_MESSAGE } from '@test/fake-api/record-routes';
import { createSavedLocation, createSavedLocations, createSpot } from '@test/fixtures';
import {
  EMAIL,
  flushPromises,
  getFavoriteIds,
  getLocationLabels,
  launchStores,
  signIn,
  syncStores,
} from '@test/launch-stores';

const spots = ['a', 'b', 'c'].map((id) => createSpot({ id }));
const hotel = createSavedLocation({ label: 'My hotel' });

async function launchSignedIn(api: FakeApi = createFakeApi({ spots })) {
  const connection = api.createConnection();
  const stores = launchStores(connection);
  await signIn(stores, api);
  return { api, connection, stores, records: stores.userRecords.getState() };
}

describe('mutation queue', () => {
  it('sends a favorite at once when online', async () => {
    const { api, records } = await launchSignedIn();

    records.toggleFavorite('a');
    await flushPromises();

    expect(api.getAccount(EMAIL).favorites).toMatchObject([{ spotId: 'a' }]);
  });

  it('replays offline changes in order after a restart', async () => {
    const { api, connection, stores, records } = await launchSignedIn();
    connection.setNetworkBehavior('offline');
    ['a', 'b', 'a'].forEach((spotId) => records.toggleFavorite(spotId));

    await syncStores(launchStores(api, stores.device));

    const writes = api.requests.filter(({ method }) => method !== 'GET').map(({ method, path }) => `${method} ${path}`);
    expect(writes).toEqual(['PUT /favorites/a', 'PUT /favorites/b', 'DELETE /favorites/a']);
  });

  it.each([
    ['a 503', SERVER_ERROR_RESPONSE],
    ['a 429', { status: 429, body: { code: 'rate_limited', message: 'Too many requests' } }],
    ["a captive portal's 200", CAPTIVE_PORTAL_RESPONSE],
    ["a captive portal's 403", { ...CAPTIVE_PORTAL_RESPONSE, status: 403 }],
  ])('keeps a change queued after %s', async (_name, response) => {
    const { connection, stores, records } = await launchSignedIn();
    connection.setNetworkBehavior(response);

    records.toggleFavorite('a');
    await flushPromises();

    expect(stores.userRecords.getState().pendingMutationCount).toBe(1);
  });

  it("shows the server's message for a rejected change and sends the next one", async () => {
    const { api, stores, records } = await launchSignedIn();

    records.toggleFavorite('unknown');
    records.toggleFavorite('a');
    await flushPromises();

    expect(stores.toast.getState().toast?.message).toBe(UNKNOWN_SPOT_MESSAGE);
    expect(api.getAccount(EMAIL).favorites).toMatchObject([{ spotId: 'a' }]);
  });

  it('creates one saved location when the response is lost and the request is retried', async () => {
    const { api, connection, stores, records } = await launchSignedIn();
    connection.setNetworkBehavior('lostResponse');
    records.putSavedLocation(hotel);
    await flushPromises();
    connection.setNetworkBehavior('online');

    await syncStores(stores);

    expect(api.getAccount(EMAIL).savedLocations).toEqual([hotel]);
    expect(stores.userRecords.getState().savedLocations).toEqual([hotel]);
  });

  it('keeps a favorite that is added while an older list is downloading', async () => {
    const { connection, stores, records } = await launchSignedIn();
    const releaseResponses = connection.deferResponses();
    const sync = syncStores(stores);
    await flushPromises();

    records.toggleFavorite('a');
    releaseResponses();
    await sync;

    expect(getFavoriteIds(stores)).toEqual(['a']);
  });

  it('gives two devices b and c after one replaced a with b and the other added c offline', async () => {
    const first = await launchSignedIn();
    first.records.toggleFavorite('a');
    const second = await launchSignedIn(first.api);
    [first, second].forEach(({ connection }) => connection.setNetworkBehavior('offline'));
    first.records.toggleFavorite('b');
    first.records.toggleFavorite('a');
    second.records.toggleFavorite('c');
    await flushPromises();
    [first, second].forEach(({ connection }) => connection.setNetworkBehavior('online'));

    for (const { stores } of [first, second, first]) await syncStores(stores);

    expect(getFavoriteIds(first.stores)).toEqual(['b', 'c']);
    expect(getFavoriteIds(second.stores)).toEqual(['b', 'c']);
  });
});

describe('a saved location above the limit of 200', () => {
  async function exceedLimit() {
    const client = await launchSignedIn();
    client.api.getAccount(EMAIL).savedLocations = createSavedLocations(200);
    client.records.putSavedLocation(hotel);
    await syncStores(client.stores);
    return client;
  }

  it("shows the server's message", async () => {
    const { stores } = await exceedLimit();

    expect(stores.toast.getState().toast?.message).toBe(SAVED_LOCATION_LIMIT_MESSAGE);
  });

  it('stays on the device, marked as rejected', async () => {
    const { stores } = await exceedLimit();

    expect(getLocationLabels(stores)).toContain('My hotel');
    expect(stores.userRecords.getState().rejectedLocationIds).toEqual([hotel.id]);
  });

  it('reaches the account once it is below the limit', async () => {
    const { api, stores } = await exceedLimit();
    api.getAccount(EMAIL).savedLocations.pop();

    await syncStores(stores);

    expect(api.getAccount(EMAIL).savedLocations).toContainEqual(hotel);
    expect(stores.userRecords.getState().rejectedLocationIds).toEqual([]);
  });

  it('can be deleted', async () => {
    const { stores, records } = await exceedLimit();

    records.deleteSavedLocation(hotel.id);
    await syncStores(stores);

    expect(getLocationLabels(stores)).not.toContain('My hotel');
  });
});

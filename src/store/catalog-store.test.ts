import { REQUEST_TIMEOUT_MS } from '@/services/http-client';
import { createFakeApi } from '@test/fake-api';
import { CAPTIVE_PORTAL_RESPONSE, SERVER_ERROR_RESPONSE, SLOW_RESPONSE_DURATION_MS } from '@test/fake-api/connection';
import { createCourse, createSpot, createText } from '@test/fixtures';
import { getFavoriteIds, launchStores, syncStores, type LaunchedStores } from '@test/launch-stores';

const shrine = createSpot({ id: 'shrine' });
const castle = createSpot({ id: 'castle' });
const importedSpots = Array.from({ length: 450 }, (_, index) => createSpot({ id: `imported-${index}` }));

async function launchSyncedStores() {
  const api = createFakeApi({ spots: [shrine, castle], courses: [createCourse()] });
  const stores = launchStores(api);
  await syncStores(stores);
  return { api, stores };
}

function getSpotIds(stores: LaunchedStores) {
  return stores.catalog.getState().spots.map((spot) => spot.id);
}

afterEach(() => jest.useRealTimers());

describe('catalog sync', () => {
  it('loads the cached catalog at launch without a request', async () => {
    const { api, stores } = await launchSyncedStores();
    const connection = api.createConnection();

    const restartedStores = launchStores(connection, stores.device);

    expect(getSpotIds(restartedStores)).toEqual(['shrine', 'castle']);
    expect(connection.requests).toEqual([]);
  });

  it('receives 450 spots once each in three pages', async () => {
    const api = createFakeApi({ spots: importedSpots });
    const stores = launchStores(api);

    await syncStores(stores);

    expect(stores.catalog.getState().spots).toEqual(importedSpots);
    expect(api.requests.filter(({ path }) => path === '/spots')).toHaveLength(3);
  });

  it('completes a first sync whose data keeps arriving for longer than the timeout', async () => {
    jest.useFakeTimers();
    const api = createFakeApi({ spots: [shrine, castle] });
    api.setNetworkBehavior('slow');
    const stores = launchStores(api);

    void stores.sync.getState().syncAll();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DURATION_MS);

    expect(getSpotIds(stores)).toEqual(['shrine', 'castle']);
  });

  it('replaces an edited spot and keeps the identity of the others', async () => {
    const { api, stores } = await launchSyncedStores();
    const cachedCastle = stores.catalog.getState().spotsById.get('castle');
    const editedShrine = { ...shrine, access: createText({ en: 'By bus' }) };
    api.saveItems('spots', [editedShrine]);

    await syncStores(stores);

    expect(stores.catalog.getState().spotsById.get('shrine')).toEqual(editedShrine);
    expect(stores.catalog.getState().spotsById.get('castle')).toBe(cachedCastle);
  });

  it('writes only the sync time when nothing changed', async () => {
    const { stores } = await launchSyncedStores();
    const setSpy = jest.spyOn(stores.device.storage, 'set');

    await syncStores(stores);

    expect(setSpy.mock.calls.map(([key]) => key)).toEqual(['last-synced-at']);
  });

  it('removes an unpublished spot and keeps its favorite and its name', async () => {
    const { api, stores } = await launchSyncedStores();
    stores.userRecords.getState().toggleFavorite('shrine');
    api.saveItems('spots', [{ ...shrine, published: false }]);

    await syncStores(stores);

    expect(getSpotIds(stores)).toEqual(['castle']);
    expect(getFavoriteIds(stores)).toEqual(['shrine']);
    expect(stores.catalog.getState().removedSpotNames).toEqual({ shrine: shrine.name });
  });

  it('restores a spot that is republished unedited', async () => {
    const { api, stores } = await launchSyncedStores();
    api.saveItems('spots', [{ ...shrine, published: false }]);
    await syncStores(stores);
    api.saveItems('spots', [shrine]);

    await syncStores(stores);

    expect(getSpotIds(stores)).toEqual(['castle', 'shrine']);
  });
});

describe('catalog sync faults', () => {
  it.each([
    ['ERR_NETWORK', 'offline'],
    ['ECONNABORTED', 'timeout'],
    ["a captive portal's HTML", CAPTIVE_PORTAL_RESPONSE],
    ["a proxy's 502 page", { status: 502, body: '<h1>Bad Gateway</h1>' }],
  ] as const)('keeps the cache and reports offline after %s', async (_name, behavior) => {
    const { api, stores } = await launchSyncedStores();
    api.setNetworkBehavior(behavior);

    await syncStores(stores);

    expect(stores.connection.getState().isOffline).toBe(true);
    expect(getSpotIds(launchStores(api, stores.device))).toEqual(['shrine', 'castle']);
  });

  it.each([
    ['a 503', SERVER_ERROR_RESPONSE],
    ['JSON that is not a catalog page', { status: 200, body: { captive: true } }],
  ])('keeps the cache after %s', async (_name, response) => {
    const { api, stores } = await launchSyncedStores();
    api.setNetworkBehavior(response);

    await syncStores(stores);

    expect(getSpotIds(launchStores(api, stores.device))).toEqual(['shrine', 'castle']);
  });

  it.each([
    [REQUEST_TIMEOUT_MS - 1, false],
    [REQUEST_TIMEOUT_MS, true],
  ])('sets isOffline after a hang of %i ms to %s', async (elapsedMs, expectedIsOffline) => {
    const { api, stores } = await launchSyncedStores();
    jest.useFakeTimers();
    api.setNetworkBehavior('hang');

    void stores.sync.getState().syncAll();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(stores.connection.getState().isOffline).toBe(expectedIsOffline);
  });

  describe('when the connection is lost between pages', () => {
    async function interruptSync() {
      const { api, stores } = await launchSyncedStores();
      api.saveItems('spots', importedSpots);
      let pageCount = 0;
      api.setNetworkBehavior(({ path }) => (path === '/spots' && ++pageCount > 1 ? 'offline' : 'online'));
      await syncStores(stores);
      return launchStores(api.createConnection(), stores.device);
    }

    it('keeps the previous catalog', async () => {
      const stores = await interruptSync();

      expect(getSpotIds(stores)).toEqual(['shrine', 'castle']);
    });

    it('receives every spot on the next sync', async () => {
      const stores = await interruptSync();

      await syncStores(stores);

      expect(stores.catalog.getState().spots).toEqual([shrine, castle, ...importedSpots]);
    });
  });

  it('replaces the cache with the restored catalog after a 410', async () => {
    const { api, stores } = await launchSyncedStores();
    api.restoreCatalog({ spots: [castle] });

    await syncStores(stores);

    expect(stores.catalog.getState()).toMatchObject({ spots: [castle], courses: [] });
  });

  it('keeps the cache when the full download after a 410 fails', async () => {
    const { api, stores } = await launchSyncedStores();
    api.restoreCatalog({ spots: [castle] });
    api.setNetworkBehavior(({ query }) => (query.since ? 'online' : 'offline'));

    await syncStores(stores);

    expect(getSpotIds(stores)).toEqual(['shrine', 'castle']);
  });

  it.each([
    ['truncated JSON', '{"version":1,"value":{"cursor":"2.2","items":[{"id":"shr'],
    ['an item without a name', '{"version":1,"value":{"cursor":"2.2","items":[{"id":"shrine"}]}}'],
    ['an unknown version', '{"version":99,"value":{"cursor":"2.2","items":[]}}'],
  ])('downloads the spots again and keeps the favorites when the cache holds %s', async (_name, storedText) => {
    const { api, stores } = await launchSyncedStores();
    stores.userRecords.getState().toggleFavorite('shrine');
    stores.device.storage.set('catalog-spots', storedText);
    const restartedStores = launchStores(api, stores.device);

    await syncStores(restartedStores);

    expect(restartedStores.catalog.getState().spots).toEqual([shrine, castle]);
    expect(getFavoriteIds(restartedStores)).toEqual(['shrine']);
  });

  it.each(['2001-01-01', '2099-01-01'])('receives changes when the device clock says %s', async (deviceDate) => {
    jest.useFakeTimers({ now: new Date(deviceDate) });
    const { api, stores } = await launchSyncedStores();
    api.saveItems('spots', [createSpot({ id: 'garden' })]);

    await syncStores(stores);

    expect(getSpotIds(stores)).toEqual(['shrine', 'castle', 'garden']);
  });
});

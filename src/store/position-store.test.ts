import { createPositionStore, POSITION_TIMEOUT_MS } from '@/store/position-store';
import { createFakeLocation, IZUMOSHI_STATION } from '@test/fakes/location';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

jest.useFakeTimers();

function createGrantedStore() {
  const location = createFakeLocation();
  location.setPermission('granted');
  const store = createPositionStore({ location });

  async function startTracking() {
    const stopTracking = store.getState().startTracking();
    await jest.advanceTimersByTimeAsync(0);
    return stopTracking;
  }
  return { location, store, startTracking };
}

function offsetNorth(distanceMeters: number) {
  return { ...IZUMOSHI_STATION, lat: IZUMOSHI_STATION.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE };
}

describe('position store', () => {
  it('shares one watch between two trackers', async () => {
    const { location, startTracking } = createGrantedStore();

    await startTracking();
    await startTracking();

    expect(location.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('stops the watch when the last tracker stops', async () => {
    const { location, startTracking } = createGrantedStore();
    const stopTracking = await startTracking();

    stopTracking();

    expect(location.getListenerCount()).toBe(0);
  });

  it('leaves no watch when tracking stops before the permission check ends', async () => {
    const { location, store } = createGrantedStore();
    const stopTracking = store.getState().startTracking();

    stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.getListenerCount()).toBe(0);
  });

  it('reports timeout when the watch rejects', async () => {
    const { location, store, startTracking } = createGrantedStore();
    location.watchPosition.mockRejectedValue(new Error('No location provider'));

    await startTracking();

    expect(store.getState().status).toBe('timeout');
  });

  it('becomes available when a position arrives after the timeout', async () => {
    const { location, store, startTracking } = createGrantedStore();
    location.clearPosition();
    await startTracking();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    location.setPosition(IZUMOSHI_STATION);

    expect(store.getState().status).toBe('available');
  });

  it.each([
    [29, 0],
    [31, 31],
  ])('after a move of %d m, moves listOrigin by %d m', async (moveMeters, expectedMeters) => {
    const { location, store, startTracking } = createGrantedStore();
    await startTracking();

    location.setPosition(offsetNorth(moveMeters));

    expect(store.getState().listOrigin).toMatchObject(offsetNorth(expectedMeters));
  });

  it('discards the position when tracking resumes after 10 minutes', async () => {
    const { location, store, startTracking } = createGrantedStore();
    const stopTracking = await startTracking();
    stopTracking();
    location.clearPosition();
    await jest.advanceTimersByTimeAsync(600_000);

    await startTracking();

    expect(store.getState()).toMatchObject({ status: 'locating', position: null });
  });

  it('discards the position when the permission was revoked during a pause', async () => {
    const { location, store, startTracking } = createGrantedStore();
    const stopTracking = await startTracking();
    stopTracking();
    location.setPermission('denied');

    await startTracking();

    expect(store.getState()).toMatchObject({ status: 'denied', position: null });
  });
});

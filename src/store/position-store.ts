import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationCapability, Position } from '@/device/location';
import { type Coordinates, getDistanceMeters } from '@/lib/geo';

export const POSITION_TIMEOUT_MS = 10_000;
/** A position is discarded when tracking resumes after a longer pause than this. */
const MAX_PAUSE_MS = 120_000;
const LIST_ORIGIN_STEP_METERS = 30;

/** `timeout` still becomes `available` if a position arrives later. */
export type PositionStatus =
  'checking' | 'undetermined' | 'denied' | 'servicesOff' | 'locating' | 'timeout' | 'available';

type PositionState = {
  status: PositionStatus;
  position: Position | null;
  /** Follows `position` in steps of `LIST_ORIGIN_STEP_METERS`, so that GPS noise doesn't re-sort lists. */
  listOrigin: Coordinates | null;
  isApproximate: boolean;
  /** Keeps GPS on, without prompting, until the returned function is called. Callers share one watch. */
  startTracking: () => () => void;
  /** Prompts if the system allows it, then restarts the watch. */
  requestPermission: () => Promise<void>;
};

export type PositionStore = StoreApi<PositionState>;

const NO_POSITION = { position: null, listOrigin: null };

export function createPositionStore({ location }: { location: LocationCapability }): PositionStore {
  let trackerCount = 0;
  let pausedAtMs = 0;
  let watchController = new AbortController();

  const store = createStore<PositionState>(() => ({
    status: 'checking',
    ...NO_POSITION,
    isApproximate: false,
    startTracking,
    requestPermission,
  }));

  function recordPosition(position: Position): void {
    const { listOrigin } = store.getState();
    const hasMoved = !listOrigin || getDistanceMeters(listOrigin, position) >= LIST_ORIGIN_STEP_METERS;
    store.setState({ status: 'available', position, listOrigin: hasMoved ? position : listOrigin });
  }

  function recordTimeout(): void {
    if (!store.getState().position) store.setState({ status: 'timeout' });
  }

  async function findBlockingStatus(): Promise<PositionStatus | null> {
    // iOS reports the permission as denied while services are off, so services are checked first.
    if (!(await location.hasServicesEnabled())) return 'servicesOff';
    const permission = await location.getPermission();
    return permission === 'granted' ? null : permission;
  }

  async function watchPosition(signal: AbortSignal): Promise<void> {
    const [blockingStatus, isApproximate] = await Promise.all([findBlockingStatus(), location.isApproximate()]);
    if (signal.aborted) return;
    if (blockingStatus) {
      store.setState({ status: blockingStatus, ...NO_POSITION });
      return;
    }

    store.setState(({ position }) => ({ status: position ? 'available' : 'locating', isApproximate }));
    const timer = setTimeout(recordTimeout, POSITION_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));

    const stopWatch = await location.watchPosition(recordPosition);
    if (signal.aborted) stopWatch();
    else signal.addEventListener('abort', stopWatch);
  }

  async function restartWatch(): Promise<void> {
    watchController.abort();
    watchController = new AbortController();
    await watchPosition(watchController.signal).catch(recordTimeout);
  }

  function startTracking(): () => void {
    trackerCount += 1;
    if (trackerCount === 1) {
      if (Date.now() - pausedAtMs > MAX_PAUSE_MS) store.setState({ status: 'checking', ...NO_POSITION });
      void restartWatch();
    }
    return stopTracking;
  }

  function stopTracking(): void {
    trackerCount -= 1;
    if (trackerCount > 0) return;
    pausedAtMs = Date.now();
    watchController.abort();
  }

  async function requestPermission(): Promise<void> {
    await location.requestPermission();
    if (trackerCount > 0) await restartWatch();
  }

  return store;
}

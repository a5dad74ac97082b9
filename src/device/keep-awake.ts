import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export type KeepAwakeCapability = {
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock: () => () => void;
};

const WAKE_LOCK_TAG = 'kumoji';

export const nativeKeepAwake: KeepAwakeCapability = {
  // Android rejects both calls once the activity is destroyed, when there is no window to keep on.
  acquireWakeLock() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
  },
};

export function createFakeKeepAwake() {
  let wakeLockCount = 0;

  return {
    acquireWakeLock: () => {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    getWakeLockCount: () => wakeLockCount,
  };
}

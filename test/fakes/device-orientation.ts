import type { DeviceOrientationCapability } from '@/device/device-orientation';
import type { DeviceRotation } from '@/lib/device-rotation';

export function createFakeDeviceOrientation() {
  const listeners = new Set<(rotation: DeviceRotation) => void>();
  const capability: DeviceOrientationCapability = {
    watchRotation(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...capability,
    emitRotation: (rotation: DeviceRotation) => listeners.forEach((listener) => listener(rotation)),
    getListenerCount: () => listeners.size,
  };
}

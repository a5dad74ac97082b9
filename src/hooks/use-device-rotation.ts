import { useEffect, useState } from 'react';

import { useDevice } from '@/device/device-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import type { DeviceRotation } from '@/lib/device-rotation';

/** Returns how the phone is held. The sensor runs only while the screen is active. */
export function useDeviceRotation(): DeviceRotation {
  const { deviceOrientation } = useDevice();
  const isScreenActive = useIsScreenActive();
  const [rotation, setRotation] = useState<DeviceRotation>(0);

  useEffect(() => {
    if (!isScreenActive) return;
    return deviceOrientation.watchRotation(setRotation);
  }, [deviceOrientation, isScreenActive]);

  return rotation;
}

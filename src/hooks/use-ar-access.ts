import { useState } from 'react';

import { useDevice } from '@/device/device-context';
import { usePermission } from '@/hooks/use-permission';
import { usePositionTracking } from '@/hooks/use-position';

type ArAccessStatus = 'checking' | 'undetermined' | 'cameraDenied' | 'locationDenied' | 'servicesOff' | 'granted';

type ArAccess = { status: ArAccessStatus; requestAccess: () => Promise<void> };

/** Combines the viewer's three permissions, and keeps GPS on. Without `isCameraRequired`, only location is needed. */
export function useArAccess(isCameraRequired: boolean): ArAccess {
  const device = useDevice();
  const camera = usePermission(device.camera);
  const motion = usePermission(device.motion);
  const location = usePositionTracking();
  const [hasRequestedMotion, setHasRequestedMotion] = useState(false);

  function getStatus(): ArAccessStatus {
    // The sensors usually report without the motion permission, so no result of its prompt blocks the viewer.
    const motionStatus = hasRequestedMotion ? 'granted' : motion.status;
    const statuses = isCameraRequired ? [location.status, camera.status, motionStatus] : [location.status];

    if (statuses.includes('checking')) return 'checking';
    if (isCameraRequired && camera.status === 'denied') return 'cameraDenied';
    if (location.status === 'denied') return 'locationDenied';
    if (location.status === 'servicesOff') return 'servicesOff';
    return statuses.includes('undetermined') ? 'undetermined' : 'granted';
  }

  /** The system shows one prompt at a time. After a denied camera, the other permissions would have no use. */
  async function requestAccess(): Promise<void> {
    if (!isCameraRequired) return location.requestPermission();
    if ((await camera.requestPermission()) !== 'granted') return;
    await location.requestPermission();
    await motion.requestPermission();
    setHasRequestedMotion(true);
  }

  return { status: getStatus(), requestAccess };
}

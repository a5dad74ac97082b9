import { useEffect, useState } from 'react';

import type { CameraFacing } from '@/device/camera';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';

type CameraStatus = {
  /** Whether to render the camera preview. */
  isMounted: boolean;
  isReady: boolean;
  hasFailed: boolean;
  reportReady: () => void;
  reportError: () => void;
  clearError: () => void;
};

/** Tracks whether a camera preview can take a photo. It must report readiness again after each remount or switch. */
export function useCameraStatus(facing: CameraFacing): CameraStatus {
  const [isReady, setIsReady] = useState(false);
  const [failedFacing, setFailedFacing] = useState<CameraFacing | null>(null);
  const hasFailed = failedFacing === facing;
  const isMounted = useIsScreenActive() && !hasFailed;

  useEffect(() => {
    return () => setIsReady(false);
  }, [facing, isMounted]);

  return {
    isMounted,
    isReady,
    hasFailed,
    reportReady: () => setIsReady(true),
    reportError: () => setFailedFacing(facing),
    clearError: () => setFailedFacing(null),
  };
}

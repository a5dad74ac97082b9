import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraTarget, MapInsets } from '@/device/maps';
import { CAMERA_ANIMATION_MS, fitCamera, isRedrawDue, type MapCamera } from '@/lib/map-camera';
import type { Size } from '@/lib/map-projection';

export type OverviewCamera = {
  /** Changes on the UI thread, on every frame of a gesture or an animation. */
  liveCamera: SharedValue<MapCamera>;
  /** The camera that React has drawn. It follows `liveCamera` in steps, and equals it at rest. */
  drawnCamera: MapCamera;
  /** Callable from a worklet. */
  animateCamera: (destination: MapCamera) => void;
};

const TIMING = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

export function useOverviewCamera(target: CameraTarget, viewport: Size, insets: MapInsets): OverviewCamera {
  const [drawnCamera, setDrawnCamera] = useState(() => fitCamera(target, viewport, insets));
  const liveCamera = useSharedValue(drawnCamera);
  const isRedrawPending = useSharedValue(false);

  // At most one redraw is in flight, so a slow JavaScript thread never builds up a queue.
  useEffect(() => isRedrawPending.set(false), [isRedrawPending, drawnCamera]);
  useAnimatedReaction(
    () => liveCamera.get(),
    ({ x, y, metersPerPoint }) => {
      const camera = { x, y, metersPerPoint };
      if (isRedrawPending.get() || !isRedrawDue(camera, drawnCamera)) return;
      isRedrawPending.set(true);
      scheduleOnRN(setDrawnCamera, camera);
    },
  );

  function animateCamera(destination: MapCamera): void {
    'worklet';
    liveCamera.set(
      withTiming(destination, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setDrawnCamera, destination);
      }),
    );
  }

  const handleTargetChange = useEffectEvent((newTarget: CameraTarget) =>
    animateCamera(fitCamera(newTarget, viewport, insets)),
  );
  useEffect(() => handleTargetChange(target), [target]);

  return { liveCamera, drawnCamera, animateCamera };
}

import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { OverviewCamera } from '@/components/map/use-overview-camera';
import { panCamera, zoomCamera } from '@/lib/map-camera';
import type { Size } from '@/lib/map-projection';

type OverviewGestures = { dragGesture: ComposedGesture; tapGesture: ComposedGesture };

/** After a drag, the map continues for the distance that its velocity covers in this time. */
const INERTIA_SECONDS = 0.15;
const MAX_TAP_DISTANCE = 12;

export function useOverviewGestures(
  { liveCamera, animateCamera }: OverviewCamera,
  viewport: Size,
  onTap: (() => void) | undefined,
): OverviewGestures {
  const hasPinched = useSharedValue(false);

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => hasPinched.set(false),
    onUpdate: ({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY })),
    onDeactivate: ({ velocityX, velocityY }) => {
      // The fingers of a pinch lift one after the other, which reads as a fast drag.
      const seconds = hasPinched.get() ? 0 : INERTIA_SECONDS;
      animateCamera(panCamera(liveCamera.get(), { x: velocityX * seconds, y: velocityY * seconds }));
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => hasPinched.set(true),
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    onDeactivate: () => animateCamera(liveCamera.get()),
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 2 * MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => animateCamera(zoomCamera(liveCamera.get(), 2, { x, y }, viewport)),
  });

  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      if (onTap) scheduleOnRN(onTap);
    },
  });

  return { dragGesture: useSimultaneousGestures(pan, pinch), tapGesture: useExclusiveGestures(doubleTap, singleTap) };
}

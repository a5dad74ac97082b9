import { useEffect, useEffectEvent } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDevice } from '@/device/device-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import type { CameraPose, CameraPoseSample } from '@/lib/camera-pose';
import { createCameraPoseFilter, SAMPLE_INTERVAL_MS } from '@/lib/camera-pose-filter';
import { getSignedAngleDegrees } from '@/lib/geo';

export type AnimatedCameraPose = {
  /** Not wrapped to [0, 360), so that an animation across north takes the short way. */
  headingDegrees: SharedValue<number>;
  pitchDegrees: SharedValue<number>;
};

type CameraPoseHandlers = {
  /** Called with each filtered sample. */
  onPose: (pose: CameraPose) => void;
  /** Called when the phone has no compass, or its sensors report nothing. */
  onUnavailable: () => void;
};

export const FIRST_SAMPLE_TIMEOUT_MS = 3000;

/** Interpolates between samples, which arrive less often than the display refreshes. */
const SAMPLE_TRANSITION = { duration: 1.5 * SAMPLE_INTERVAL_MS, easing: Easing.linear };

/** Tracks the camera's direction while the screen is active. A sample updates shared values and renders nothing. */
export function useCameraPose({ onPose, onUnavailable }: CameraPoseHandlers): AnimatedCameraPose {
  const { motion } = useDevice();
  const isScreenActive = useIsScreenActive();
  const headingDegrees = useSharedValue(0);
  const pitchDegrees = useSharedValue(0);
  const reportPose = useEffectEvent(onPose);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isScreenActive) return;
    const filterSample = createCameraPoseFilter();
    const timer = setTimeout(() => reportUnavailable(), FIRST_SAMPLE_TIMEOUT_MS);
    let unwrappedHeadingDegrees = 0;
    let isFirstSample = true;

    function handleSample(sample: CameraPoseSample): void {
      const pose = filterSample(sample);
      if (!pose) return;
      clearTimeout(timer);
      unwrappedHeadingDegrees += getSignedAngleDegrees(unwrappedHeadingDegrees, pose.headingDegrees);
      headingDegrees.set(
        isFirstSample ? unwrappedHeadingDegrees : withTiming(unwrappedHeadingDegrees, SAMPLE_TRANSITION),
      );
      pitchDegrees.set(isFirstSample ? pose.pitchDegrees : withTiming(pose.pitchDegrees, SAMPLE_TRANSITION));
      isFirstSample = false;
      reportPose(pose);
    }

    const pendingWatch = motion.watchCameraPose(handleSample).catch(() => reportUnavailable());
    return () => {
      clearTimeout(timer);
      void pendingWatch.then((stopWatch) => stopWatch?.());
    };
  }, [motion, isScreenActive, headingDegrees, pitchDegrees]);

  return { headingDegrees, pitchDegrees };
}

import { useState } from 'react';

import { type AnimatedCameraPose, useCameraPose } from '@/hooks/use-camera-pose';
import type { RowTarget } from '@/lib/ar-layout';
import type { ArViewport } from '@/lib/ar-projection';
import { type ArView, hasSameVisibleTargets } from '@/lib/ar-view';
import { type CameraPose, type CameraTilt, getCameraTilt } from '@/lib/camera-pose';
import { getSignedAngleDegrees } from '@/lib/geo';

/** Keeps a label at the edge of the view from flickering. */
const HEADING_HYSTERESIS_DEGREES = 1;

type ArViewOptions = { targets: readonly RowTarget[]; viewport: ArViewport; onSensorsUnavailable: () => void };

/** `view` is null until the first sensor sample, and while the camera points at the ground or the sky. */
type ArViewState = { view: ArView | null; tilt: CameraTilt; pose: AnimatedCameraPose };

/** Follows the camera, and re-renders only when a target enters or leaves the view, or the tilt class changes. */
export function useArView({ targets, viewport, onSensorsUnavailable }: ArViewOptions): ArViewState {
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  const [tilt, setTilt] = useState<CameraTilt>('level');
  const view = headingDegrees === null ? null : { targets, headingDegrees, viewport };

  function isViewStale(nextHeadingDegrees: number): boolean {
    if (!view) return true;
    const turnDegrees = Math.abs(getSignedAngleDegrees(view.headingDegrees, nextHeadingDegrees));
    return turnDegrees >= HEADING_HYSTERESIS_DEGREES && !hasSameVisibleTargets(view, nextHeadingDegrees);
  }

  function handlePose(nextPose: CameraPose): void {
    const nextTilt = getCameraTilt(nextPose.pitchDegrees, tilt);
    if (nextTilt !== tilt) setTilt(nextTilt);
    if (nextTilt === 'level' && isViewStale(nextPose.headingDegrees)) setHeadingDegrees(nextPose.headingDegrees);
  }

  const pose = useCameraPose({ onPose: handlePose, onUnavailable: onSensorsUnavailable });
  return { view: tilt === 'level' ? view : null, tilt, pose };
}

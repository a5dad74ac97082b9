import { OneEuroFilter } from '1eurofilter';

import type { CameraPose, CameraPoseSample } from '@/lib/camera-pose';
import { getSignedAngleDegrees, normalizeDegrees } from '@/lib/geo';

export const SAMPLE_INTERVAL_MS = 33;

/** The cutoff frequency at rest. A lower one removes more jitter. */
const MIN_CUTOFF_HZ = 0.15;
/** The rise of the cutoff frequency per degree per second. A higher one removes more lag. */
const SPEED_COEFFICIENT = 0.008;
/** No hand turns this far between two samples; Euler angles near gimbal lock do. */
const MAX_HEADING_STEP_DEGREES = 45;

function createAngleFilter(): OneEuroFilter {
  return new OneEuroFilter(1000 / SAMPLE_INTERVAL_MS, MIN_CUTOFF_HZ, SPEED_COEFFICIENT);
}

/** Returns a function that smooths consecutive samples. It returns null for a sample that is NaN or an outlier. */
export function createCameraPoseFilter(): (sample: CameraPoseSample) => CameraPose | null {
  const headingFilter = createAngleFilter();
  const pitchFilter = createAngleFilter();
  let previousSampleDegrees: number | undefined;
  // Not wrapped to [0, 360), so that the filter sees no discontinuity at north.
  let filteredDegrees = 0;

  return ({ headingDegrees, pitchDegrees, timestampSeconds }) => {
    if (Number.isNaN(headingDegrees) || Number.isNaN(pitchDegrees)) return null;

    const stepDegrees = getSignedAngleDegrees(previousSampleDegrees ?? headingDegrees, headingDegrees);
    previousSampleDegrees = headingDegrees;
    if (Math.abs(stepDegrees) > MAX_HEADING_STEP_DEGREES) return null;

    const unwrappedDegrees = filteredDegrees + getSignedAngleDegrees(filteredDegrees, headingDegrees);
    filteredDegrees = headingFilter.filter(unwrappedDegrees, timestampSeconds);
    return {
      headingDegrees: normalizeDegrees(filteredDegrees),
      pitchDegrees: pitchFilter.filter(pitchDegrees, timestampSeconds),
    };
  };
}

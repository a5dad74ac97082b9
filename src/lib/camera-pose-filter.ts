import type { CameraPose, CameraPoseSample } from '@/lib/camera-pose';
import { clampNumber } from '@/lib/clamp';
import { getSignedAngleDegrees, normalizeDegrees } from '@/lib/geo';

export const SAMPLE_INTERVAL_MS = 33;

/** The cutoff frequency at rest. A lower one removes more jitter. */
const MIN_CUTOFF_HZ = 0.08;
/** The lag that raises the cutoff frequency by 1 Hz. A lower one follows a turn more closely. */
const REFERENCE_LAG_DEGREES = 4.5;
/** Smooths the measured lag, so that noise doesn't count as a turn. */
const LAG_CUTOFF_HZ = 1.2;
/** Limits the measured lag, so that the cutoff frequency falls again soon after a large turn. */
const MAX_LAG_DEGREES = 30;
/** A hand doesn't turn this far between two samples; Euler angles near gimbal lock do. */
const MAX_HEADING_STEP_DEGREES = 45;

function getSmoothingFactor(cutoffHz: number, elapsedSeconds: number): number {
  return 1 - Math.exp(-2 * Math.PI * cutoffHz * elapsedSeconds);
}

/**
 * A low-pass filter whose cutoff frequency rises as its output lags its input, like the One Euro filter.
 * The rise is quadratic: with One Euro's linear one, a tuning that removes as much jitter settles too slowly.
 */
function createAngleFilter(): (sampleDegrees: number, timestampSeconds: number) => number {
  let previous: { degrees: number; timestampSeconds: number } | undefined;
  let lagDegrees = 0;

  return (sampleDegrees, timestampSeconds) => {
    previous ??= { degrees: sampleDegrees, timestampSeconds };
    const elapsedSeconds = Math.max(0, timestampSeconds - previous.timestampSeconds);
    const errorDegrees = getSignedAngleDegrees(previous.degrees, sampleDegrees);
    const measuredLagDegrees = clampNumber(errorDegrees, -MAX_LAG_DEGREES, MAX_LAG_DEGREES);
    lagDegrees += (measuredLagDegrees - lagDegrees) * getSmoothingFactor(LAG_CUTOFF_HZ, elapsedSeconds);

    const cutoffHz = MIN_CUTOFF_HZ + (lagDegrees / REFERENCE_LAG_DEGREES) ** 2;
    const degrees = previous.degrees + errorDegrees * getSmoothingFactor(cutoffHz, elapsedSeconds);
    previous = { degrees, timestampSeconds };
    return degrees;
  };
}

/** Returns a function that smooths consecutive samples. It returns null for a sample that is NaN or an outlier. */
export function createCameraPoseFilter(): (sample: CameraPoseSample) => CameraPose | null {
  const filterHeading = createAngleFilter();
  const filterPitch = createAngleFilter();
  let previousHeadingDegrees: number | undefined;

  return ({ headingDegrees, pitchDegrees, timestampSeconds }) => {
    if (Number.isNaN(headingDegrees) || Number.isNaN(pitchDegrees)) return null;

    const stepDegrees = getSignedAngleDegrees(previousHeadingDegrees ?? headingDegrees, headingDegrees);
    previousHeadingDegrees = headingDegrees;
    if (Math.abs(stepDegrees) > MAX_HEADING_STEP_DEGREES) return null;

    return {
      headingDegrees: normalizeDegrees(filterHeading(headingDegrees, timestampSeconds)),
      pitchDegrees: filterPitch(pitchDegrees, timestampSeconds),
    };
  };
}

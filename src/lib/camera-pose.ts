import { normalizeDegrees, RADIANS_PER_DEGREE } from '@/lib/geo';

/** The direction of the rear camera. */
export type CameraPose = {
  /** Clockwise from true north, in [0, 360). */
  headingDegrees: number;
  /** Positive above the horizon. */
  pitchDegrees: number;
};

export type CameraPoseSample = CameraPose & { timestampSeconds: number };

/** In the phone's axes: x to the right, y to the top, z toward the user. */
export type Vector3 = { x: number; y: number; z: number };

export type SensorContext = { platform: 'ios' | 'android'; declinationDegrees: number };

/** DeviceMotion's intrinsic Z-X-Y Euler angles, in radians from magnetic north. */
type RotationReading = SensorContext & { rotation: { alpha: number; beta: number; gamma: number } };

type VectorReading = SensorContext & { accelerometer: Vector3; magnetometer: Vector3 };

/** Returns the camera pose for a DeviceMotion rotation. */
export function getCameraPose({ rotation, platform, declinationDegrees }: RotationReading): CameraPose {
  const { alpha, beta, gamma } = rotation;
  // At zero rotation, north is at the top edge on Android and at the right edge on iOS.
  const offsetDegrees = platform === 'ios' ? -90 : 0;
  const headingRadians = -alpha - Math.atan2(Math.sin(gamma), Math.sin(beta) * Math.cos(gamma));

  return {
    headingDegrees: normalizeDegrees(headingRadians / RADIANS_PER_DEGREE + offsetDegrees + declinationDegrees),
    pitchDegrees: Math.asin(-Math.cos(beta) * Math.cos(gamma)) / RADIANS_PER_DEGREE,
  };
}

function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** Returns the camera pose from gravity and the magnetic field, for a phone without a gyroscope. */
export function getCameraPoseFromVectors(reading: VectorReading): CameraPose {
  const { x, y, z } = reading.accelerometer;
  // iOS reports gravity; Android reports the opposite vector.
  const scale = (reading.platform === 'ios' ? -1 : 1) / Math.hypot(x, y, z);
  const up = { x: x * scale, y: y * scale, z: z * scale };
  const east = getCrossProduct(reading.magnetometer, up);
  const north = getCrossProduct(up, east);

  return {
    headingDegrees: normalizeDegrees(Math.atan2(-east.z, -north.z) / RADIANS_PER_DEGREE + reading.declinationDegrees),
    pitchDegrees: Math.asin(-up.z) / RADIANS_PER_DEGREE,
  };
}

export type CameraTilt = 'level' | 'ground' | 'sky';

const MAX_LEVEL_PITCH_DEGREES = 50;
const TILT_HYSTERESIS_DEGREES = 5;

/** Classifies the pitch, with hysteresis so that the result doesn't alternate at the threshold. */
export function getCameraTilt(pitchDegrees: number, previousTilt: CameraTilt): CameraTilt {
  const thresholdDegrees = MAX_LEVEL_PITCH_DEGREES - (previousTilt === 'level' ? 0 : TILT_HYSTERESIS_DEGREES);
  if (Math.abs(pitchDegrees) <= thresholdDegrees) return 'level';
  return pitchDegrees < 0 ? 'ground' : 'sky';
}

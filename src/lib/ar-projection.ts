import { getSignedAngleDegrees, RADIANS_PER_DEGREE } from '@/lib/geo';
import type { Size } from '@/lib/map-projection';

/** The size of the camera preview in points, and its horizontal field of view. */
export type ArViewport = Size & { fieldOfViewDegrees: number };

/** No API reports the lens, so these are a typical main camera's (26 mm equivalent, 4:3), held in portrait. */
const HALF_VERTICAL_FIELD_TANGENT = 0.666;
const SENSOR_ASPECT_RATIO = 3 / 4;

/** The preview is center-cropped, so one that is narrower than the sensor shows a narrower field. */
export function getArViewport({ width, height }: Size): ArViewport {
  const halfFieldTangent = HALF_VERTICAL_FIELD_TANGENT * Math.min(width / height, SENSOR_ASPECT_RATIO);
  return { width, height, fieldOfViewDegrees: (2 * Math.atan(halfFieldTangent)) / RADIANS_PER_DEGREE };
}

export function getPointsPerDegree(viewport: ArViewport): number {
  'worklet';
  return viewport.width / viewport.fieldOfViewDegrees;
}

/** Returns the screen x of a bearing: center + (bearing − heading) / field of view × width, wrapped to ±180°. */
export function getScreenX(bearingDegrees: number, headingDegrees: number, viewport: ArViewport): number {
  'worklet';
  return viewport.width / 2 + getSignedAngleDegrees(headingDegrees, bearingDegrees) * getPointsPerDegree(viewport);
}

/** Returns the screen y of the horizon, which moves down as the camera tilts up. */
export function getHorizonY(pitchDegrees: number, viewport: ArViewport): number {
  'worklet';
  return viewport.height / 2 + pitchDegrees * getPointsPerDegree(viewport);
}

export function isBearingInView(bearingDegrees: number, headingDegrees: number, viewport: ArViewport): boolean {
  return Math.abs(getSignedAngleDegrees(headingDegrees, bearingDegrees)) <= viewport.fieldOfViewDegrees / 2;
}

import { normalizeDegrees } from '@/lib/geo';

const DEGREES_PER_HOUR = 30;

/** Returns the direction of a bearing as an hour from 1 to 12, where 12 is straight ahead and 3 is to the right. */
export function getClockPosition(bearingDegrees: number, headingDegrees: number): number {
  return Math.round(normalizeDegrees(bearingDegrees - headingDegrees) / DEGREES_PER_HOUR) || 12;
}

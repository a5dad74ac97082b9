/** Degrees by which the phone is turned clockwise from upright, as its user sees it. */
export type DeviceRotation = -90 | 0 | 90 | 180;

/** The direction opposite to gravity in g, projected on the screen: x points to the right edge, y to the top edge. */
type UpVector = { x: number; y: number };

/** Returns the nearest quarter turn, or null when neither axis reaches `thresholdG` because the phone is nearly flat. */
export function getDeviceRotation({ x, y }: UpVector, thresholdG: number): DeviceRotation | null {
  if (Math.max(Math.abs(x), Math.abs(y)) < thresholdG) {
    return null;
  }
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? -90 : 90;
  }
  return y > 0 ? 0 : 180;
}

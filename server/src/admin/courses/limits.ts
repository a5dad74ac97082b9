export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 15;
export const MAX_POLYLINE_LENGTH = 2_000;
export const MAX_DURATION_MIN = 24 * 60;

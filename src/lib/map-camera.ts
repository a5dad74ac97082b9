import type { CameraTarget, MapInsets } from '@/device/maps';
import { clampNumber } from '@/lib/clamp';
import { getDistanceMeters, sortByDistance, type Coordinates } from '@/lib/geo';
import {
  getBounds,
  getMetersPerPoint,
  getZoom,
  projectCoordinates,
  type Bounds,
  type Point,
  type Size,
} from '@/lib/map-projection';

/**
 * The map-plane point at the center of the viewport, and the scale. Interpolating the three fields linearly
 * zooms around a fixed screen point, which interpolating a zoom level would not.
 */
export type MapCamera = Point & { metersPerPoint: number };

export const CAMERA_ANIMATION_MS = 450;
export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

/** The map is drawn this many points beyond each edge of the viewport, so that a drag reveals no blank area. */
export const OVERSCAN = 96;

/** Space, in points, between fitted coordinates and the edge of the uncovered map. */
const FIT_PADDING = 36;
const MIN_METERS_PER_POINT = getMetersPerPoint(18);
const MAX_METERS_PER_POINT = getMetersPerPoint(7.8);
const REDRAW_SCALE_RANGE = { min: 0.9, max: 1.5 };
const MAX_SCALE_BAR_WIDTH = 80;

/** A location map zooms out until this many landmarks are within this radius, in points. */
const LOCATION_LANDMARK_COUNT = 5;
const LOCATION_LANDMARK_RADIUS = 70;
const LOCATION_ZOOM_RANGE = { min: 9, max: 14 };

/** The part of the map plane that the schematic covers in detail. Gestures keep the camera inside it. */
export const SCHEMATIC_BOUNDS: Bounds = getBounds([
  projectCoordinates({ lat: 35.1, lng: 132.45 }),
  projectCoordinates({ lat: 35.7, lng: 133.6 }),
]);

export function toScreenPoint(point: Point, camera: MapCamera, viewport: Size): Point {
  'worklet';
  return {
    x: viewport.width / 2 + (point.x - camera.x) / camera.metersPerPoint,
    y: viewport.height / 2 + (point.y - camera.y) / camera.metersPerPoint,
  };
}

/** Returns the camera after the map has been dragged by `offset` points. */
export function panCamera({ x, y, metersPerPoint }: MapCamera, offset: Point): MapCamera {
  'worklet';
  return {
    x: clampNumber(x - offset.x * metersPerPoint, SCHEMATIC_BOUNDS.left, SCHEMATIC_BOUNDS.right),
    y: clampNumber(y - offset.y * metersPerPoint, SCHEMATIC_BOUNDS.top, SCHEMATIC_BOUNDS.bottom),
    metersPerPoint,
  };
}

/** Returns the camera after the map has been magnified by `scale` around the screen point `focus`. */
export function zoomCamera(camera: MapCamera, scale: number, focus: Point, viewport: Size): MapCamera {
  'worklet';
  const metersPerPoint = clampNumber(camera.metersPerPoint / scale, MIN_METERS_PER_POINT, MAX_METERS_PER_POINT);
  const focusShift = 1 - camera.metersPerPoint / metersPerPoint;
  return panCamera(
    { x: camera.x, y: camera.y, metersPerPoint },
    { x: (focus.x - viewport.width / 2) * focusShift, y: (focus.y - viewport.height / 2) * focusShift },
  );
}

/** Returns whether an image drawn for `drawnCamera` is about to show its edge, or its pixels, under `camera`. */
export function isRedrawDue(camera: MapCamera, drawnCamera: MapCamera): boolean {
  'worklet';
  const scale = drawnCamera.metersPerPoint / camera.metersPerPoint;
  const offset = Math.hypot(camera.x - drawnCamera.x, camera.y - drawnCamera.y) / camera.metersPerPoint;
  return offset > OVERSCAN / 2 || scale < REDRAW_SCALE_RANGE.min || scale > REDRAW_SCALE_RANGE.max;
}

/** Returns the camera that centers `target` in the part of the viewport that `insets` leave uncovered. */
export function fitCamera(target: CameraTarget, viewport: Size, insets: MapInsets): MapCamera {
  const { left, top, right, bottom } = getBounds(target.coordinates.map(projectCoordinates));
  const availableWidth = Math.max(1, viewport.width - 2 * (target.sidePadding ?? FIT_PADDING));
  const availableHeight = Math.max(1, viewport.height - insets.top - insets.bottom - 2 * FIT_PADDING);
  const metersPerPoint = clampNumber(
    Math.max((right - left) / availableWidth, (bottom - top) / availableHeight),
    getMetersPerPoint(target.maxZoom),
    MAX_METERS_PER_POINT,
  );

  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2 + ((insets.bottom - insets.top) / 2) * metersPerPoint,
    metersPerPoint,
  };
}

/** Returns the zoom level for a small map of `center`: streets in a town, and the surroundings of a remote spot. */
export function getLocationZoom(center: Coordinates, landmarks: readonly Coordinates[]): number {
  const farthestLandmark = sortByDistance(landmarks, center).slice(0, LOCATION_LANDMARK_COUNT).at(-1) ?? center;
  const zoom = getZoom(getDistanceMeters(center, farthestLandmark) / LOCATION_LANDMARK_RADIUS);
  return clampNumber(zoom, LOCATION_ZOOM_RANGE.min, LOCATION_ZOOM_RANGE.max);
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits the scale bar, and its width in points. */
export function getScaleBar(metersPerPoint: number): { distanceMeters: number; width: number } {
  const maxDistanceMeters = MAX_SCALE_BAR_WIDTH * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceMeters));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceMeters) ?? 1;
  return { distanceMeters: multiplier * magnitude, width: (multiplier * magnitude) / metersPerPoint };
}

import {
  getBounds,
  getPointDistance,
  hasOverlap,
  interpolatePoint,
  projectCoordinates,
  toCoordinates,
  type Bounds,
  type Point,
} from '@/lib/map-projection';
import { memoize } from '@/lib/memoize';
import schematic from '@assets/map/region-schematic.json';

type SchematicLayer = keyof typeof schematic.layers;

/** SVG path data in map-plane meters. */
type Shape = { pathData: string; bounds: Bounds };

/** A quadratic curve that rounds off one vertex. */
type Corner = { start: Point; vertex: Point; end: Point };

export const SCHEMATIC_LABELS = schematic.labels;

const POLYGON_LAYERS: SchematicLayer[] = ['land', 'hills', 'highlands', 'ridges', 'parks', 'lakes', 'islets'];

/** Built features keep tight corners, so that roads and railways pass through their junctions and stations. */
const MAX_CORNER_METERS: Partial<Record<SchematicLayer, number>> = {
  parks: 80,
  streets: 25,
  highways: 60,
  railways: 150,
};

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatCorner({ start, vertex, end }: Corner): string {
  return `${formatPoint(start)}Q${formatPoint(vertex)} ${formatPoint(end)}`;
}

function roundCorner(previous: Point, vertex: Point, next: Point, maxCornerMeters: number): Corner {
  const cornerMeters = Math.min(getPointDistance(vertex, previous), getPointDistance(vertex, next), maxCornerMeters);
  const moveToward = (neighbor: Point): Point =>
    interpolatePoint(vertex, neighbor, Math.min(0.5, cornerMeters / getPointDistance(vertex, neighbor)));

  if (cornerMeters === 0) return { start: vertex, vertex, end: vertex };
  return { start: moveToward(previous), vertex, end: moveToward(next) };
}

function createPolygonShape(points: Point[], maxCornerMeters: number): Shape {
  const corners = points.map((vertex, index) =>
    roundCorner(points.at(index - 1) ?? vertex, vertex, points[(index + 1) % points.length] ?? vertex, maxCornerMeters),
  );
  return { pathData: `M${corners.map(formatCorner).join('L')}Z`, bounds: getBounds(points) };
}

/** Returns one shape per segment, because dashing the off-screen part of a line is slow at street zoom. */
function createLineShapes(points: Point[], maxCornerMeters: number): Shape[] {
  const corners = points.map((vertex, index) =>
    roundCorner(points[index - 1] ?? vertex, vertex, points[index + 1] ?? vertex, maxCornerMeters),
  );
  return corners.flatMap((corner, index) => {
    const origin = corners[index - 1]?.end;
    if (!origin) return [];
    const bounds = getBounds([origin, corner.vertex, corner.end]);
    return [{ pathData: `M${formatPoint(origin)}L${formatCorner(corner)}`, bounds }];
  });
}

const getLayerShapes = memoize((layer: SchematicLayer): Shape[] =>
  schematic.layers[layer].flatMap((vertices) => {
    const points = vertices.map(toCoordinates).map(projectCoordinates);
    const maxCornerMeters = MAX_CORNER_METERS[layer] ?? Infinity;
    return POLYGON_LAYERS.includes(layer)
      ? [createPolygonShape(points, maxCornerMeters)]
      : createLineShapes(points, maxCornerMeters);
  }),
);

/** Returns SVG path data, in map-plane meters, for the shapes of `layer` that overlap `bounds`. */
export function getLayerPathData(layer: SchematicLayer, bounds: Bounds): string {
  return getLayerShapes(layer)
    .filter((shape) => hasOverlap(shape.bounds, bounds))
    .map((shape) => shape.pathData)
    .join('');
}

/** Returns SVG path data, in map-plane meters, that joins `[longitude, latitude]` pairs with straight segments. */
export function getPolylinePathData(polyline: readonly (readonly number[])[]): string {
  const points = polyline.map(toCoordinates).map(projectCoordinates);
  return points.length < 2 ? '' : `M${points.map(formatPoint).join('L')}`;
}

function getMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Returns SVG path data for a square grid over `bounds`. */
export function getGridPathData({ left, top, right, bottom }: Bounds, spacingMeters: number): string {
  const columns = getMultiples(spacingMeters, left, right).map((x) => `M${x} ${top}V${bottom}`);
  const rows = getMultiples(spacingMeters, top, bottom).map((y) => `M${left} ${y}H${right}`);
  return [...columns, ...rows].join('');
}

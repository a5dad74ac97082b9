import type { MapPin, MapStop } from '@/device/maps';
import type { Coordinates } from '@/lib/geo';
import { OVERSCAN, toScreenPoint, type MapCamera } from '@/lib/map-camera';
import { getSymbolBounds, isClearOf, layOutLabels, type LabelAnchor, type LabelLayout } from '@/lib/map-label-layout';
import {
  containsPoint,
  getPointDistance,
  getZoom,
  interpolatePoint,
  projectCoordinates,
  type Bounds,
  type Point,
  type Size,
} from '@/lib/map-projection';
import { getPinsAndClusters, MIN_PIN_TITLE_ZOOM, type PinCluster, type PinIndex } from '@/lib/pin-clusters';
import { SCHEMATIC_LABELS } from '@/lib/region-schematic';
import type { Language } from '@/services/api-types';

type SchematicSymbolKind = 'city' | 'water' | 'mountain' | 'station';

type SymbolContent =
  | { kind: 'pin' | 'landmark'; pin: MapPin }
  | { kind: 'cluster'; cluster: PinCluster }
  | { kind: 'stop'; stop: MapStop }
  | { kind: SchematicSymbolKind };

type SymbolDefinition = SymbolContent & { key: string; coordinates: Coordinates; radius: number; text: string };

export type MapSymbol = SymbolDefinition & LabelAnchor & { label: LabelLayout | undefined };

type MapSymbolOptions = {
  camera: MapCamera;
  viewport: Size;
  language: Language;
  pinIndex: PinIndex;
  stops: readonly MapStop[];
  routeVertices: readonly Coordinates[];
  /** Spots that are named for orientation only. */
  landmarks: readonly MapPin[];
  /** Screen areas that labels and landmarks keep clear of. */
  obstacles: readonly Bounds[];
};

const SCHEMATIC_SYMBOL_RADII: Record<SchematicSymbolKind, number> = { city: 0, water: 0, mountain: 7, station: 10 };
/** In points; less than the height of a label. */
const ROUTE_SAMPLE_SPACING = 8;
const MAX_CITY_ZOOM = 12;
const MIN_STATION_ZOOM = 10;

function definePinSymbol(pin: MapPin, zoom: number): SymbolDefinition {
  const text = zoom >= MIN_PIN_TITLE_ZOOM ? pin.title : '';
  return { kind: 'pin', pin, key: `pin-${pin.spotId}`, coordinates: pin, radius: 16, text };
}

function defineLandmarkSymbol(pin: MapPin): SymbolDefinition {
  return { kind: 'landmark', pin, key: `landmark-${pin.spotId}`, coordinates: pin, radius: 10, text: pin.title };
}

function defineClusterSymbol(cluster: PinCluster): SymbolDefinition {
  const radius = Math.round(15 + 3 * Math.log10(cluster.pinCount));
  return { kind: 'cluster', cluster, key: `cluster-${cluster.clusterId}`, coordinates: cluster, radius, text: '' };
}

function defineStopSymbol(stop: MapStop): SymbolDefinition {
  const radius = stop.status === 'next' ? 19 : 13;
  return { kind: 'stop', stop, key: `stop-${stop.number}`, coordinates: stop, radius, text: stop.title };
}

function defineSchematicSymbols(kind: SchematicSymbolKind, language: Language): SymbolDefinition[] {
  const { cities, waters, mountains, stations } = SCHEMATIC_LABELS;
  const labels = { city: cities, water: waters, mountain: mountains, station: stations };
  return labels[kind].map((label) => ({
    kind,
    key: `${kind}-${label.name.en}`,
    coordinates: label,
    radius: SCHEMATIC_SYMBOL_RADII[kind],
    text: label.name[language],
  }));
}

/** Returns the symbols of the current zoom level, most important first. */
function defineSymbols({ camera, language, pinIndex, stops, landmarks }: MapSymbolOptions): SymbolDefinition[] {
  const zoom = getZoom(camera.metersPerPoint);
  return [
    ...stops.filter(({ status }) => status === 'next').map(defineStopSymbol),
    ...stops.filter(({ status }) => status !== 'next').map(defineStopSymbol),
    ...getPinsAndClusters(pinIndex, zoom).map((item) =>
      'clusterId' in item ? defineClusterSymbol(item) : definePinSymbol(item, zoom),
    ),
    ...(zoom <= MAX_CITY_ZOOM ? defineSchematicSymbols('city', language) : []),
    ...defineSchematicSymbols('water', language),
    ...defineSchematicSymbols('mountain', language),
    ...(zoom >= MIN_STATION_ZOOM ? defineSchematicSymbols('station', language) : []),
    ...landmarks.map(defineLandmarkSymbol),
  ];
}

/** Removes the stations and landmarks that an obstacle or a more important symbol would cover. */
function removeCoveredSymbols<Item extends SymbolDefinition & LabelAnchor>(
  symbols: Item[],
  obstacles: readonly Bounds[],
): Item[] {
  const occupiedBounds = [...obstacles];
  return symbols.filter((symbol) => {
    const bounds = getSymbolBounds(symbol);
    const isOptional = symbol.kind === 'station' || symbol.kind === 'landmark';
    if (isOptional && !isClearOf(bounds, occupiedBounds)) return false;
    if (symbol.radius > 0) occupiedBounds.push(bounds);
    return true;
  });
}

function samplePolyline(vertices: Point[]): Point[] {
  return vertices.flatMap((vertex, vertexIndex) => {
    const nextVertex = vertices[vertexIndex + 1] ?? vertex;
    const sampleCount = Math.ceil(getPointDistance(vertex, nextVertex) / ROUTE_SAMPLE_SPACING);
    return Array.from({ length: sampleCount }, (_, index) => interpolatePoint(vertex, nextVertex, index / sampleCount));
  });
}

/** Returns the symbols in and around the viewport with their label layouts, most important first. */
export function getMapSymbols(options: MapSymbolOptions): MapSymbol[] {
  const { camera, viewport, obstacles, routeVertices } = options;
  const { width, height } = viewport;
  const visibleBounds = { left: 0, top: 0, right: width, bottom: height };
  const drawnBounds = { left: -OVERSCAN, top: -OVERSCAN, right: width + OVERSCAN, bottom: height + OVERSCAN };
  const getScreenPoint = (coordinates: Coordinates): Point =>
    toScreenPoint(projectCoordinates(coordinates), camera, viewport);

  const symbols = defineSymbols(options)
    .map((symbol) => ({ ...symbol, screenPoint: getScreenPoint(symbol.coordinates) }))
    .filter(({ screenPoint }) => containsPoint(drawnBounds, screenPoint));
  const routePoints = samplePolyline(routeVertices.map(getScreenPoint)).filter((point) =>
    containsPoint(visibleBounds, point),
  );

  return layOutLabels(removeCoveredSymbols(symbols, obstacles), visibleBounds, obstacles, routePoints).filter(
    ({ kind, label }) => kind !== 'landmark' || label?.coveredRoutePointCount === 0,
  );
}

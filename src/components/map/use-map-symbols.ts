import type { MapContent } from '@/device/maps';
import { useSpots } from '@/hooks/use-catalog';
import { useLanguage } from '@/hooks/use-language';
import { toScreenPoint, type MapCamera } from '@/lib/map-camera';
import { projectCoordinates, toCoordinates, type Bounds, type Size } from '@/lib/map-projection';
import { getMapSymbols, type MapSymbol } from '@/lib/map-symbols';
import { createMapPin, createPinIndex, type PinIndex } from '@/lib/pin-clusters';

const LEGEND_SIZE: Size = { width: 200, height: 36 };
/** An interactive map has two stacked buttons in each of its right corners. */
const BUTTON_STACK_SIZE: Size = { width: 58, height: 110 };

/** Returns the screen areas that the insets, the controls and the marker cover. */
function getObstacles({ insets, isInteractive, marker }: MapContent, camera: MapCamera, viewport: Size): Bounds[] {
  const { width, height } = viewport;
  const bottom = height - insets.bottom;
  const obstacles = [
    { left: 0, top: 0, right: width, bottom: insets.top },
    { left: 0, top: bottom, right: width, bottom: height },
    { left: 0, top: bottom - LEGEND_SIZE.height, right: LEGEND_SIZE.width, bottom },
  ];

  if (isInteractive) {
    const left = width - BUTTON_STACK_SIZE.width;
    obstacles.push({ left, top: insets.top, right: width, bottom: insets.top + BUTTON_STACK_SIZE.height });
    obstacles.push({ left, top: bottom - BUTTON_STACK_SIZE.height, right: width, bottom });
  }
  if (marker) {
    const { x, y } = toScreenPoint(projectCoordinates(marker.coordinates), camera, viewport);
    const halfWidth = marker.size.width / 2;
    obstacles.push({ left: x - halfWidth, top: y - marker.size.height, right: x + halfWidth, bottom: y });
  }
  return obstacles;
}

/** A separate hook, so that React Compiler rebuilds the index when the pins change and not on every redraw. */
function usePinIndex(pins: MapContent['pins']): PinIndex {
  'use memo';
  return createPinIndex(pins ?? []);
}

export function useMapSymbols(content: MapContent, camera: MapCamera, viewport: Size): MapSymbol[] {
  const { pins, route, stops = [] } = content;
  const language = useLanguage();
  const spots = useSpots();
  const pinIndex = usePinIndex(pins);

  // A map of pins shows a search result, which other spots would dilute.
  const landmarkSpots = pins ? [] : spots.filter((spot) => !stops.some(({ spotId }) => spotId === spot.id));
  const landmarks = landmarkSpots.map((spot) => createMapPin(spot, language));
  const routeVertices = route ? [...route.passed, ...route.remaining].map(toCoordinates) : [];
  const obstacles = getObstacles(content, camera, viewport);

  return getMapSymbols({ camera, viewport, language, pinIndex, stops, routeVertices, landmarks, obstacles });
}

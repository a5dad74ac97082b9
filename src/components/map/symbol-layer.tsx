import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { MapAnchor } from '@/components/map/camera-transforms';
import { MapSymbolView } from '@/components/map/map-symbol-view';
import type { MapContent } from '@/device/maps';
import { useSpots } from '@/hooks/use-catalog';
import { useLanguage } from '@/hooks/use-language';
import { toScreenPoint, type MapCamera } from '@/lib/map-camera';
import { projectCoordinates, toCoordinates, type Bounds, type Size } from '@/lib/map-projection';
import { getMapSymbols } from '@/lib/map-symbols';
import { createMapPin, createPinIndex, type PinCluster, type PinIndex } from '@/lib/pin-clusters';

const LEGEND_SIZE: Size = { width: 200, height: 36 };
/** An interactive map has two stacked buttons in each of its right corners. */
const BUTTON_STACK_SIZE: Size = { width: 58, height: 110 };

type MapOverlays = Pick<MapContent, 'insets' | 'isInteractive' | 'marker'>;

type SymbolLayerProps = MapOverlays &
  Pick<MapContent, 'pins' | 'stops' | 'route' | 'onSpotPress'> & {
    liveCamera: SharedValue<MapCamera>;
    drawnCamera: MapCamera;
    viewport: Size;
    onClusterPress: (cluster: PinCluster) => void;
  };

/** Returns the screen areas that the insets, the controls and the marker cover. */
function getObstacles({ insets, isInteractive, marker }: MapOverlays, camera: MapCamera, viewport: Size): Bounds[] {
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

/** Pins, stops, landmarks and their labels. It takes no user position, so a GPS update does not re-render it. */
export function SymbolLayer(props: SymbolLayerProps): ReactElement[] {
  const { pins, route, stops = [], liveCamera, drawnCamera: camera, viewport, onSpotPress, onClusterPress } = props;
  const language = useLanguage();
  const spots = useSpots();
  const pinIndex = usePinIndex(pins);

  // A map of pins shows a search result, which other spots would dilute.
  const landmarkSpots = pins ? [] : spots.filter((spot) => !stops.some(({ spotId }) => spotId === spot.id));
  const landmarks = landmarkSpots.map((spot) => createMapPin(spot, language));
  const routeVertices = route ? [...route.passed, ...route.remaining].map(toCoordinates) : [];
  const obstacles = getObstacles(props, camera, viewport);
  const symbols = getMapSymbols({ camera, viewport, language, pinIndex, stops, routeVertices, landmarks, obstacles });

  // The most important symbol is rendered last, so that it is drawn on top.
  return symbols.reverse().map((symbol) => (
    <MapAnchor key={symbol.key} coordinates={symbol.coordinates} liveCamera={liveCamera} viewport={viewport}>
      <MapSymbolView symbol={symbol} onSpotPress={onSpotPress} onClusterPress={onClusterPress} />
    </MapAnchor>
  ));
}

import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { getTitleStyle, reportSpotPress, type SpotLayerProps } from '@/device/mapbox/spot-layer';
import type { MapLayerColors, MapRoute, MapStop } from '@/device/maps';
import type { Coordinates } from '@/lib/geo';
import { createPointFeature } from '@/lib/map-projection';

function createLineFeatures(coordinates: GeoJSON.Position[], color: string): GeoJSON.Feature[] {
  if (coordinates.length < 2) return [];
  return [{ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: { color } }];
}

export function RouteLayers({ route, colors }: { route: MapRoute; colors: MapLayerColors }): ReactElement {
  const features = [
    ...createLineFeatures(route.passed, colors.passedRoute),
    ...createLineFeatures(route.remaining, colors.accent),
  ];
  const roundStyle = { lineCap: 'round', lineJoin: 'round' } as const;

  return (
    <ShapeSource id="route" shape={{ type: 'FeatureCollection', features }}>
      <LineLayer id="route-outline" style={{ ...roundStyle, lineColor: colors.outline, lineWidth: 8 }} />
      <LineLayer id="route-line" style={{ ...roundStyle, lineColor: ['get', 'color'], lineWidth: 4.5 }} />
    </ShapeSource>
  );
}

export function StopLayers({
  stops,
  colors,
  hasText,
  onSpotPress,
}: SpotLayerProps & { stops: MapStop[] }): ReactElement {
  const features = stops.map((stop) => createPointFeature(stop, { ...stop, ...colors.stops[stop.status] }));

  return (
    <>
      <ShapeSource
        id="stops"
        shape={{ type: 'FeatureCollection', features }}
        onPress={(event) => reportSpotPress(event, onSpotPress)}
      >
        <CircleLayer
          id="stop-circles"
          style={{
            circleColor: ['get', 'fillColor'],
            circleStrokeColor: ['get', 'borderColor'],
            circleStrokeWidth: 2,
            circleRadius: ['match', ['get', 'status'], 'next', 17, 12],
          }}
        />
      </ShapeSource>
      {hasText && (
        <>
          <SymbolLayer id="stop-titles" sourceID="stops" style={getTitleStyle(colors)} />
          <SymbolLayer
            id="stop-numbers"
            sourceID="stops"
            style={{
              textField: ['to-string', ['get', 'number']],
              textSize: 14,
              textColor: ['get', 'numberColor'],
              textAllowOverlap: true,
            }}
          />
        </>
      )}
    </>
  );
}

type UserPositionLayersProps = { coordinates: Coordinates | null; colors: MapLayerColors };

/** Mapbox's own location puck would start a second location subscription. */
export function UserPositionLayers({ coordinates, colors }: UserPositionLayersProps): ReactElement {
  // The layers stay mounted without a position, because Mapbox stacks layers in the order they are added.
  const features = coordinates ? [createPointFeature(coordinates, {})] : [];

  return (
    <ShapeSource id="user-position" shape={{ type: 'FeatureCollection', features }}>
      <CircleLayer
        id="user-position-halo"
        style={{ circleColor: colors.userPosition, circleOpacity: 0.2, circleRadius: 29 }}
      />
      <CircleLayer
        id="user-position-dot"
        style={{ circleColor: colors.userPosition, circleRadius: 7, circleStrokeColor: 'white', circleStrokeWidth: 3 }}
      />
    </ShapeSource>
  );
}

import { CircleLayer, Image, Images, ShapeSource, SymbolLayer, type CircleLayerStyle } from '@rnmapbox/maps';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTitleStyle, reportSpotPress, type SourcePressEvent, type SpotLayerProps } from '@/device/mapbox/spot-layer';
import type { CameraTarget, MapPin, MapViewProps } from '@/device/maps';
import { createPointFeature, toCoordinates } from '@/lib/map-projection';
import { CLUSTER_RADIUS, getExpansionTarget, MAX_CLUSTER_ZOOM, MIN_PIN_TITLE_ZOOM } from '@/lib/pin-clusters';
import { GENRES } from '@/lib/taxonomy';

type PinLayersProps = SpotLayerProps & {
  pins: MapPin[];
  renderGenreIcon: MapViewProps['renderGenreIcon'];
  onClusterPress: (expansionTarget: CameraTarget) => void;
};

const SOURCE_ID = 'pins';
const CLUSTER_FILTER = ['has', 'point_count'] as const;
const PIN_FILTER = ['!', CLUSTER_FILTER] as const;

export function PinLayers(props: PinLayersProps): ReactElement {
  const { pins, colors, hasText, renderGenreIcon, onSpotPress, onClusterPress } = props;
  const sourceRef = useRef<ShapeSource>(null);
  const features = pins.map((pin) => createPointFeature(pin, { ...pin, color: colors.genres[pin.genre] }));
  const outlineStyle: CircleLayerStyle = { circleStrokeColor: colors.outline, circleStrokeWidth: 2 };

  function handlePress(event: SourcePressEvent): void {
    const [feature] = event.features;
    if (!feature?.properties?.cluster || feature.geometry.type !== 'Point') return reportSpotPress(event, onSpotPress);

    const center = toCoordinates(feature.geometry.coordinates);
    sourceRef.current?.getClusterExpansionZoom(feature).then(
      (expansionZoom) => onClusterPress(getExpansionTarget(center, expansionZoom)),
      // The pins changed after the press, so the cluster no longer exists.
      () => undefined,
    );
  }

  return (
    <>
      <Images>
        {GENRES.map((genre) => (
          <Image key={genre} name={`genre-${genre}`}>
            <View collapsable={false} style={{ alignSelf: 'flex-start' }}>
              {renderGenreIcon(genre)}
            </View>
          </Image>
        ))}
      </Images>
      <ShapeSource
        id={SOURCE_ID}
        ref={sourceRef}
        shape={{ type: 'FeatureCollection', features }}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_CLUSTER_ZOOM}
        onPress={handlePress}
      >
        <CircleLayer
          id="cluster-circles"
          filter={CLUSTER_FILTER}
          style={{
            ...outlineStyle,
            circleColor: colors.accent,
            circleRadius: ['step', ['get', 'point_count'], 15, 10, 17, 50, 20],
          }}
        />
        <CircleLayer
          id="pin-circles"
          filter={PIN_FILTER}
          style={{ ...outlineStyle, circleColor: ['get', 'color'], circleRadius: 14 }}
        />
        <SymbolLayer
          id="pin-icons"
          filter={PIN_FILTER}
          style={{ iconImage: ['concat', 'genre-', ['get', 'genre']], iconAllowOverlap: true }}
        />
      </ShapeSource>
      {hasText && (
        <>
          <SymbolLayer
            id="cluster-counts"
            sourceID={SOURCE_ID}
            filter={CLUSTER_FILTER}
            style={{
              textField: ['get', 'point_count_abbreviated'],
              textSize: 14,
              textColor: colors.onAccent,
              textAllowOverlap: true,
            }}
          />
          <SymbolLayer
            id="pin-titles"
            sourceID={SOURCE_ID}
            filter={PIN_FILTER}
            minZoomLevel={MIN_PIN_TITLE_ZOOM}
            style={getTitleStyle(colors)}
          />
        </>
      )}
    </>
  );
}

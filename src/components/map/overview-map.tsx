import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CameraLayer, MapAnchor } from '@/components/map/camera-transforms';
import { UserPositionGlyph } from '@/components/map/map-glyphs';
import { MapLegend, ZoomButtons } from '@/components/map/overview-map-controls';
import { SchematicCanvas } from '@/components/map/schematic-canvas';
import { SymbolLayer } from '@/components/map/symbol-layer';
import { useOverviewCamera } from '@/components/map/use-overview-camera';
import { useOverviewGestures } from '@/components/map/use-overview-gestures';
import type { MapContent } from '@/device/maps';
import { fitCamera, zoomCamera } from '@/lib/map-camera';
import type { Size } from '@/lib/map-projection';
import type { PinCluster } from '@/lib/pin-clusters';
import { MIN_TOUCH_SIZE } from '@/lib/theme';

/** On a shorter map, the zoom buttons would overlap the buttons in the bottom right corner. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 210;

/** The map that needs neither a token nor a connection: a schematic of the region under the same pins and routes. */
export function OverviewMap(props: MapContent & { viewport: Size }): ReactElement {
  const { cameraTarget, viewport, insets, isInteractive, marker, userPosition } = props;
  const camera = useOverviewCamera(cameraTarget, viewport, insets);
  const { liveCamera, drawnCamera, animateCamera } = camera;
  const { dragGesture, tapGesture } = useOverviewGestures(camera, viewport, props.onBackgroundPress);
  const hasZoomButtons = isInteractive && viewport.height - insets.top - insets.bottom >= MIN_HEIGHT_FOR_ZOOM_BUTTONS;
  const anchorProps = { liveCamera, viewport };

  function expandCluster({ expansionTarget }: PinCluster): void {
    animateCamera(fitCamera(expansionTarget, viewport, insets));
  }

  function zoomAroundCenter(scale: number): void {
    const center = { x: viewport.width / 2, y: (insets.top + viewport.height - insets.bottom) / 2 };
    animateCamera(zoomCamera(liveCamera.get(), scale, center, viewport));
  }

  return (
    <View style={[styles.container, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={viewport}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={viewport}>
              <CameraLayer liveCamera={liveCamera} drawnCamera={drawnCamera}>
                <SchematicCanvas camera={drawnCamera} viewport={viewport} route={props.route} />
              </CameraLayer>
            </View>
          </GestureDetector>
          {userPosition && (
            <MapAnchor coordinates={userPosition} {...anchorProps}>
              <UserPositionGlyph />
            </MapAnchor>
          )}
          <SymbolLayer
            {...anchorProps}
            drawnCamera={drawnCamera}
            insets={insets}
            isInteractive={isInteractive}
            marker={marker}
            pins={props.pins}
            stops={props.stops}
            route={props.route}
            onSpotPress={props.onSpotPress}
            onClusterPress={expandCluster}
          />
          {marker && (
            <MapAnchor coordinates={marker.coordinates} {...anchorProps}>
              <View style={[styles.marker, marker.size]}>{marker.element}</View>
            </MapAnchor>
          )}
        </View>
      </GestureDetector>
      <MapLegend bottom={insets.bottom} camera={drawnCamera} />
      {hasZoomButtons && <ZoomButtons top={insets.top} onZoom={zoomAroundCenter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', bottom: MIN_TOUCH_SIZE / 2, pointerEvents: 'none' },
});

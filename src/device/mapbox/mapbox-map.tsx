import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getCameraStop } from '@/device/mapbox/camera-stop';
import { RouteLayers, StopLayers, UserPositionLayers } from '@/device/mapbox/course-layers';
import { PinLayers } from '@/device/mapbox/pin-layers';
import { useMapboxStatus } from '@/device/mapbox/use-mapbox-status';
import type { CameraTarget, MapViewProps } from '@/device/maps';
import { CAMERA_ANIMATION_MS } from '@/lib/map-camera';
import { toLngLat } from '@/lib/map-projection';
import type { Language } from '@/services/api-types';

const STYLE_URLS = { light: 'mapbox://styles/mapbox/streets-v12', dark: 'mapbox://styles/mapbox/dark-v11' };
const LABEL_LOCALES: Record<Language, string> = { ja: 'ja', en: 'en', zh: 'zh-Hans', ko: 'ko' };
const BOTTOM_CENTER_ANCHOR = { x: 0.5, y: 1 };
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxMap(props: MapViewProps): ReactElement | null {
  const { cameraTarget, viewport, insets, isInteractive, marker, colors } = props;
  const { status, handleStyleLoad, handleLoadingError } = useMapboxStatus();
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const isMotionReduced = useReducedMotion();

  function moveCamera(target: CameraTarget): void {
    cameraRef.current?.setCamera({
      ...getCameraStop(target, viewport, insets),
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    });
  }

  const handleCameraTargetChange = useEffectEvent(moveCamera);
  useEffect(() => handleCameraTargetChange(cameraTarget), [cameraTarget]);

  if (status === 'unavailable') return props.fallback;
  if (status === 'configuring') return null;

  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;
  // Glyphs that are not cached can hide every layer of their source.
  const layerProps = { colors, hasText: !props.isOffline, onSpotPress: props.onSpotPress };

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[props.colorScheme]}
      projection="mercator"
      localizeLabels={{ locale: LABEL_LOCALES[props.language] }}
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom }}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapLoadingError={handleLoadingError}
      onPress={props.onBackgroundPress}
    >
      <Camera ref={cameraRef} defaultSettings={getCameraStop(cameraTarget, viewport, insets)} />
      {props.route && <RouteLayers route={props.route} colors={colors} />}
      <UserPositionLayers coordinates={props.userPosition ?? null} colors={colors} />
      {props.stops && <StopLayers stops={props.stops} {...layerProps} />}
      {props.pins && (
        <PinLayers
          pins={props.pins}
          renderGenreIcon={props.renderGenreIcon}
          onClusterPress={moveCamera}
          {...layerProps}
        />
      )}
      {marker && (
        <MarkerView coordinate={toLngLat(marker.coordinates)} anchor={BOTTOM_CENTER_ANCHOR} allowOverlap>
          {marker.element}
        </MarkerView>
      )}
    </MapView>
  );
}

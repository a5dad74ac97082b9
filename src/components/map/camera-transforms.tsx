import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Coordinates } from '@/lib/geo';
import { toScreenPoint, type MapCamera } from '@/lib/map-camera';
import { getMetersPerPoint, projectCoordinates, type Size } from '@/lib/map-projection';
import { MIN_TOUCH_SIZE } from '@/lib/theme';

/** Midway through the zoom range, which keeps both transforms within single-precision accuracy. */
const REFERENCE_CAMERA: MapCamera = { x: 0, y: 0, metersPerPoint: getMetersPerPoint(13) };

/** Returns the transform that makes a view drawn for `source` appear as `destination` sees it. */
function getCameraTransform(source: MapCamera, destination: MapCamera): Pick<ViewStyle, 'transform'> {
  'worklet';
  const scale = source.metersPerPoint / destination.metersPerPoint;
  return {
    transform: [
      { translateX: (source.x - destination.x) / destination.metersPerPoint },
      { translateY: (source.y - destination.y) / destination.metersPerPoint },
      { scaleX: scale },
      { scaleY: scale },
    ],
  };
}

type CameraLayerProps = PropsWithChildren<{ liveCamera: SharedValue<MapCamera>; drawnCamera: MapCamera }>;

/**
 * Moves and scales `children`, drawn for `drawnCamera`, with `liveCamera`. The inner transform commits together
 * with a redraw and the outer one does not depend on it, so the two threads cannot disagree for a frame.
 */
export function CameraLayer({ liveCamera, drawnCamera, children }: CameraLayerProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => getCameraTransform(REFERENCE_CAMERA, liveCamera.get()));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, getCameraTransform(drawnCamera, REFERENCE_CAMERA)]}>{children}</View>
    </Animated.View>
  );
}

type MapAnchorProps = PropsWithChildren<{
  coordinates: Coordinates;
  liveCamera: SharedValue<MapCamera>;
  viewport: Size;
}>;

/** A touch-sized square that stays centered on `coordinates`, unscaled, while the camera moves. */
export function MapAnchor({ coordinates, liveCamera, viewport, children }: MapAnchorProps): ReactElement {
  const planePoint = projectCoordinates(coordinates);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(planePoint, liveCamera.get(), viewport);
    return { transform: [{ translateX: x - MIN_TOUCH_SIZE / 2 }, { translateY: y - MIN_TOUCH_SIZE / 2 }] };
  });

  return <Animated.View style={[styles.anchor, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

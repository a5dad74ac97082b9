import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import type { ViewRef } from '@/device/view-capture';
import type { CompositeLayers } from '@/hooks/use-composite-layers';
import { type FrameOrientation, getCompositeLayoutSize } from '@/lib/frame-geometry';

type CompositeViewProps = { ref: ViewRef; orientation: FrameOrientation; layers: CompositeLayers };

/**
 * The view that is captured: the still photo and the overlay at the output size. Mount it behind opaque content.
 * It uses React Native's Image, because view-shot throws on the hardware bitmaps that expo-image may use on Android.
 */
export function CompositeView({ ref, orientation, layers }: CompositeViewProps): ReactElement {
  const size = getCompositeLayoutSize(orientation, PixelRatio.get());

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
      <View key={layers.retryCount} ref={ref} testID="composite" collapsable={false} style={size}>
        {layers.uris.map((uri) => (
          <Image
            key={uri}
            testID="composite-layer"
            source={{ uri }}
            resizeMode="cover"
            // Otherwise Android halves a photo until it fits in 2048 pixels: 4160 becomes 1040.
            resizeMethod="none"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={() => layers.reportLoad(uri)}
            onError={layers.reportError}
          />
        ))}
      </View>
    </View>
  );
}

import { View, type ViewProps } from '@tamagui/core';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type FrameImageProps = ViewProps & { photoSource: ImageProps['source']; overlayUri: string | null };

/** A center-cropped photo under a frame's overlay, for display. `CompositeView` renders the image that is saved. */
export function FrameImage({ photoSource, overlayUri, children, ...viewProps }: FrameImageProps): ReactElement {
  return (
    <View overflow="hidden" backgroundColor="$controlBackground" {...viewProps}>
      <Image source={photoSource} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {overlayUri !== null && (
        <Image
          source={{ uri: overlayUri }}
          recyclingKey={overlayUri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/hooks/use-connection';
import { useMediaUri } from '@/hooks/use-media-uri';

type MediaImageProps = {
  /** A `/media/…` path from the catalog. */
  path: string | undefined;
  size: 'list' | 'detail';
  /** Rendered when there is no image, or it failed to load. */
  fallback: ReactNode;
};

/** Fills its parent with a decorative catalog image. */
export function MediaImage({ path, size, fallback }: MediaImageProps): ReactElement {
  const uri = useMediaUri(path, size);
  // A failure is remembered per connection state, so the image is requested again after a reconnect.
  const requestKey = `${uri}:${useIsOffline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);

  return (
    <View position="absolute" inset={0} backgroundColor="$controlBackground">
      {uri && failedRequestKey !== requestKey ? (
        <Image
          source={{ uri }}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={120}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedRequestKey(requestKey)}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/hooks/use-connection';
import { useMediaUri } from '@/hooks/use-media-uri';

/** A cached image appears within this time, so it never flashes its fallback. */
const FALLBACK_DELAY_MS = 800;

type MediaImageProps = {
  /** A `/media/…` path from the catalog. */
  path: string | undefined;
  size: 'list' | 'detail';
  /** Rendered when there is no image, or it is slow or fails to load. */
  fallback: ReactNode;
};

/** Fills its parent with a decorative catalog image. */
export function MediaImage({ path, size, fallback }: MediaImageProps): ReactElement {
  const uri = useMediaUri(path, size);
  // A failure is remembered per connection state, so the image is requested again after a reconnect.
  const requestKey = `${uri}:${useIsOffline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);
  const [slowUri, setSlowUri] = useState<string>();
  const loadedUriRef = useRef<string>(undefined);
  const hasImage = uri !== undefined && failedRequestKey !== requestKey;

  useEffect(() => {
    const timer = setTimeout(() => {
      if (loadedUriRef.current !== uri) setSlowUri(uri);
    }, FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [uri]);

  return (
    <View position="absolute" inset={0} backgroundColor="$controlBackground">
      {(!hasImage || slowUri === uri) && fallback}
      {hasImage && (
        <Image
          source={{ uri }}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={120}
          style={StyleSheet.absoluteFill}
          onLoad={() => (loadedUriRef.current = uri)}
          onError={() => setFailedRequestKey(requestKey)}
        />
      )}
    </View>
  );
}

import { Theme, View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { SpotImage } from '@/components/spot/spot-image';
import { navigateBack } from '@/components/ui/back-button';
import { IconButton } from '@/components/ui/icon-button';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { Text } from '@/components/ui/text';
import { useMediaUri } from '@/hooks/use-media-uri';
import type { Spot } from '@/services/api-types';

const MAX_ZOOM_SCALE = 6;
const DEFAULT_ASPECT_RATIO = 3 / 2;

/** Sized to the image itself, because the gallery limits panning to the bounds of its item. */
function FittedPhoto({ spot, photoIndex }: { spot: Spot; photoIndex: number }): ReactElement {
  const uri = useMediaUri(spot.photos[photoIndex], 'detail');
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  return (
    <View {...fitContainer(aspectRatio, windowSize)}>
      <SpotImage spot={spot} size="list" photoIndex={photoIndex} />
      <Image
        source={{ uri }}
        accessibilityLabel=""
        allowDownscaling={false}
        style={{ flex: 1 }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

/** Full-screen images with pinch and double-tap zoom. A downward swipe closes it. */
export function PhotoViewerScreen({ spot, initialIndex }: { spot: Spot; initialIndex: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const credit = spot.photoCredits[visibleIndex] ?? '';

  return (
    <Theme name="dark">
      <Stack.Screen options={{ animation: 'fade' }} />
      <LightStatusBar />
      <View flex={1} backgroundColor="$black">
        <Gallery
          data={spot.photos}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          renderItem={(_, photoIndex) => <FittedPhoto spot={spot} photoIndex={photoIndex} />}
          onIndexChange={setVisibleIndex}
          onSwipe={(direction) => direction === 'down' && navigateBack()}
        />
        <XStack
          position="absolute"
          top={insets.top + 8}
          left="$pageInset"
          right={20}
          alignItems="center"
          justifyContent="space-between"
        >
          <IconButton icon={X} label={t('common.close')} variant="control" onPress={navigateBack} />
          {spot.photos.length > 1 && <Text variant="subtitle">{`${visibleIndex + 1} / ${spot.photos.length}`}</Text>}
        </XStack>
        {credit !== '' && (
          <View
            position="absolute"
            left={0}
            right={0}
            bottom={0}
            padding={16}
            paddingBottom={insets.bottom + 16}
            backgroundColor="$scrim"
          >
            <Text variant="footnote" textAlign="center">
              {credit}
            </Text>
          </View>
        )}
      </View>
    </Theme>
  );
}

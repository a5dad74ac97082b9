import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { SpotImage } from '@/components/spot/spot-image';
import { ImageLabel } from '@/components/ui/image-label';
import { Pressable } from '@/components/ui/pressable';
import { RADII } from '@/lib/theme';
import type { Spot } from '@/services/api-types';

const LABEL_BOTTOM = RADII.sheet + 10;

/** Spot detail's hero: pages of images, each of which opens the zoomable viewer. */
export function SpotGallery({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const pageWidth = useWindowDimensions().width;
  const [visibleIndex, setVisibleIndex] = useState(0);
  const photoCount = spot.photos.length;
  const credit = spot.photoCredits[visibleIndex] ?? '';

  if (photoCount === 0) return <SpotImage spot={spot} size="detail" />;

  return (
    <View flex={1}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {spot.photos.map((_, photoIndex) => (
          <Pressable
            key={photoIndex}
            aria-label={t('spot.enlargePhoto', { number: photoIndex + 1, total: photoCount })}
            width={pageWidth}
            height="100%"
            onPress={() =>
              router.navigate({ pathname: '/spots/[spotId]/photos', params: { spotId: spot.id, photoIndex } })
            }
          >
            <SpotImage spot={spot} size="detail" photoIndex={photoIndex} />
          </Pressable>
        ))}
      </ScrollView>
      {credit !== '' && (
        <ImageLabel label={credit} left="$pageInset" bottom={LABEL_BOTTOM} maxWidth="72%" borderRadius="$badge" />
      )}
      {photoCount > 1 && (
        <ImageLabel
          label={`${visibleIndex + 1} / ${photoCount}`}
          right="$pageInset"
          bottom={LABEL_BOTTOM}
          borderRadius="$badge"
        />
      )}
    </View>
  );
}

import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotImage } from '@/components/spot/spot-image';
import { SpotName } from '@/components/spot/spot-name';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { ImageLabel } from '@/components/ui/image-label';
import { ImageRow } from '@/components/ui/image-row';
import { LikeCount } from '@/components/ui/like-count';
import { SectionHeader } from '@/components/ui/section-header';
import { useLikeCountGetter } from '@/hooks/use-likes';
import { useRankedSpots } from '@/hooks/use-spot-list';
import type { Spot } from '@/services/api-types';

const RANKED_SPOT_COUNT = 3;

function RankedSpotRow({ spot, rank }: { spot: Spot; rank: number }): ReactElement {
  const image = (
    <>
      <SpotImage spot={spot} size="list" />
      <ImageLabel label={String(rank)} top={0} left={0} borderBottomRightRadius={8} />
    </>
  );

  return (
    <ImageRow testID={`ranked-spot-${spot.id}`} isCompact image={image} onPress={() => openSpotDetail(spot.id)}>
      <XStack alignItems="center" gap={8}>
        <SpotName spot={spot} flex={1} />
        <LikeCount targetType="spot" item={spot} />
      </XStack>
    </ImageRow>
  );
}

/** The three most-liked spots. A spot without likes is not ranked, so a new guide has no such section. */
export function MostLikedSpots(): ReactElement | null {
  const { t } = useTranslation();
  const getLikeCount = useLikeCountGetter('spot');
  const spots = useRankedSpots()
    .slice(0, RANKED_SPOT_COUNT)
    .filter((spot) => getLikeCount(spot) > 0);
  if (spots.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('spot.mostLiked')}
        onSeeAll={() => router.push({ pathname: '/search', params: { sort: 'mostLiked' } })}
      />
      <YStack gap="$cardGap">
        {spots.map((spot, spotIndex) => (
          <RankedSpotRow key={spot.id} spot={spot} rank={spotIndex + 1} />
        ))}
      </YStack>
    </View>
  );
}

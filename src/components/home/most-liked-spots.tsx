import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotImage } from '@/components/spot/spot-image';
import { SpotName } from '@/components/spot/spot-name';
import { openSpotDetail, openSpotSearch } from '@/components/spot/spot-navigation';
import { CardSection } from '@/components/ui/card-section';
import { ImageLabel } from '@/components/ui/image-label';
import { ImageRow } from '@/components/ui/image-row';
import { LikeCount } from '@/components/ui/like-count';
import { useSpots } from '@/hooks/use-catalog';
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
  const likedSpots = useSpots().filter((spot) => getLikeCount(spot) > 0);
  const spots = useRankedSpots(likedSpots).slice(0, RANKED_SPOT_COUNT);
  if (spots.length === 0) return null;

  return (
    <CardSection title={t('spot.mostLiked')} onSeeAll={() => openSpotSearch({ sort: 'mostLiked' })}>
      {spots.map((spot, spotIndex) => (
        <RankedSpotRow key={spot.id} spot={spot} rank={spotIndex + 1} />
      ))}
    </CardSection>
  );
}

import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/spot/favorite-button';
import { GenreIcon } from '@/components/spot/genre-icon';
import { SpotImage } from '@/components/spot/spot-image';
import { SpotName } from '@/components/spot/spot-name';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { SpotStatusBadge } from '@/components/spot/spot-status-badge';
import { ImageRow } from '@/components/ui/image-row';
import { LikeCount } from '@/components/ui/like-count';
import { Text } from '@/components/ui/text';
import { useDistanceLabel } from '@/hooks/use-position';
import type { Spot } from '@/services/api-types';

/** A spot in a list or on the map's card. It shows the distance when the position is known, otherwise the city. */
export function SpotRow({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(spot);

  return (
    <ImageRow
      testID={`spot-row-${spot.id}`}
      image={<SpotImage spot={spot} size="list" />}
      cornerButton={<FavoriteButton spot={spot} variant="plain" />}
      onPress={() => openSpotDetail(spot.id)}
    >
      <SpotName spot={spot} paddingRight={28} />
      <XStack>
        <SpotStatusBadge spot={spot} />
      </XStack>
      <XStack alignItems="center" gap={6}>
        <View collapsable={false} role="img" aria-label={t(`common.genre.${spot.genre}`)}>
          <GenreIcon genre={spot.genre} size={16} />
        </View>
        <Text testID="spot-distance" variant="footnote" weight="semibold" flexShrink={1}>
          {distanceLabel ?? t(`common.city.${spot.city}`)}
        </Text>
        <LikeCount targetType="spot" item={spot} />
      </XStack>
    </ImageRow>
  );
}

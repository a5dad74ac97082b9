import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/spot/favorite-button';
import { SpotImage } from '@/components/spot/spot-image';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { Badge } from '@/components/ui/badge';
import { CoverCard } from '@/components/ui/cover-card';
import { Text } from '@/components/ui/text';
import { useActiveClosure } from '@/hooks/use-spot-status';
import type { Spot } from '@/services/api-types';

export function SpotCarouselCard({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const closure = useActiveClosure(spot);

  return (
    <CoverCard
      image={<SpotImage spot={spot} size="detail" />}
      title={spot.name}
      accessory={<FavoriteButton spot={spot} variant="card" />}
      onPress={() => openSpotDetail(spot.id)}
    >
      <Text color="$white" numberOfLines={1} flex={1}>
        {`${t(`common.genre.${spot.genre}`)} · ${t(`common.city.${spot.city}`)}`}
      </Text>
      {closure && <Badge tone="danger" label={t(`spot.closure.${closure.reason}`)} />}
    </CoverCard>
  );
}

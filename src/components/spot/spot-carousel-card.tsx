import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/spot/favorite-button';
import { SpotImage } from '@/components/spot/spot-image';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { Badge } from '@/components/ui/badge';
import { CoverCard } from '@/components/ui/cover-card';
import type { FocusProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useActiveClosure } from '@/hooks/use-spot-status';
import type { Spot } from '@/services/api-types';

export function SpotCarouselCard({ spot, tabIndex }: FocusProps & { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const closure = useActiveClosure(spot);

  return (
    <CoverCard
      image={<SpotImage spot={spot} size="detail" />}
      title={spot.name}
      accessory={<FavoriteButton spot={spot} variant="card" tabIndex={tabIndex} />}
      tabIndex={tabIndex}
      onPress={() => openSpotDetail(spot.id)}
    >
      <Text color="$white" numberOfLines={1} flex={1}>
        <Text language="ja" color="$white">
          {language === 'ja' ? t(`common.genre.${spot.genre}`) : spot.name.ja}
        </Text>
        {` · ${t(`common.city.${spot.city}`)}`}
      </Text>
      {closure && <Badge tone="danger" label={t(`spot.closure.${closure.reason}`)} />}
    </CoverCard>
  );
}

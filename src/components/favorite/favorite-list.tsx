import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableFavoriteRow } from '@/components/favorite/unavailable-favorite-row';
import { SpotRow } from '@/components/spot/spot-row';
import { CardList } from '@/components/ui/card-list';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { useSpot } from '@/hooks/use-catalog';
import { useFavorites } from '@/hooks/use-favorites';

function FavoriteRow({ spotId }: { spotId: string }): ReactElement {
  const spot = useSpot(spotId);
  return spot ? <SpotRow spot={spot} /> : <UnavailableFavoriteRow spotId={spotId} />;
}

export function FavoriteList(): ReactElement {
  const { t } = useTranslation();
  const favorites = useFavorites();

  if (favorites.length === 0) {
    return (
      <EmptyState
        pose="sleeping"
        title={t('favorite.empty.title')}
        message={t('favorite.empty.message')}
        action={{ label: t('favorite.empty.action'), onPress: () => router.navigate('/search') }}
      />
    );
  }

  return (
    <CatalogBoundary>
      <CardList
        testID="favorite-list"
        data={favorites}
        keyExtractor={({ spotId }) => spotId}
        renderItem={({ item }) => <FavoriteRow spotId={item.spotId} />}
      />
    </CatalogBoundary>
  );
}

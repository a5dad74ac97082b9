import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteList } from '@/components/favorite/favorite-list';
import { SavedLocationList } from '@/components/favorite/saved-location-list';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePositionTracking } from '@/hooks/use-position';

type Segment = 'favorites' | 'savedLocations';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('favorites');
  usePositionTracking();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.favorites')} />
      <SegmentedControl<Segment>
        options={[
          { value: 'favorites', label: t('common.tabs.favorites') },
          { value: 'savedLocations', label: t('favorite.location.title') },
        ]}
        value={segment}
        onChange={setSegment}
      />
      <OfflineBanner />
      {segment === 'favorites' ? <FavoriteList /> : <SavedLocationList />}
    </Screen>
  );
}

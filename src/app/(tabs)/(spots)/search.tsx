import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchScreen } from '@/components/search/search-screen';
import { NO_SPOT_FILTERS, SPOT_SORTS } from '@/lib/spot-list';
import { CITIES, GENRES } from '@/lib/taxonomy';

export default function SearchRoute(): ReactElement {
  const parameters = useLocalSearchParams();

  return (
    <SearchScreen
      initialSort={SPOT_SORTS.find((sort) => sort === parameters.sort) ?? null}
      initialFilters={{
        ...NO_SPOT_FILTERS,
        city: CITIES.find((city) => city === parameters.city) ?? null,
        genre: GENRES.find((genre) => genre === parameters.genre) ?? null,
        isLocalPickOnly: parameters.localPick === 'true',
      }}
      isMapInitiallyVisible={parameters.view === 'map'}
      autoFocus={parameters.focus === 'true'}
    />
  );
}

import { router } from 'expo-router';

import type { SpotSort } from '@/lib/spot-list';
import type { City, Genre } from '@/services/api-types';

type SearchParameters = {
  sort?: SpotSort;
  city?: City;
  genre?: Genre;
  localPick?: 'true';
  view?: 'map';
  focus?: 'true';
};

// Unlike `router.push`, `router.navigate` opens one screen on a double tap.

export function openSpotDetail(spotId: string): void {
  router.navigate({ pathname: '/spots/[spotId]', params: { spotId } });
}

export function openSpotSearch(params: SearchParameters): void {
  router.navigate({ pathname: '/search', params });
}

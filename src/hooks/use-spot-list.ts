import { useStore } from 'zustand';

import { useSpots } from '@/hooks/use-catalog';
import { useLanguage } from '@/hooks/use-language';
import { useLikeCountGetter } from '@/hooks/use-likes';
import { useListOrigin } from '@/hooks/use-position';
import { useStores } from '@/hooks/use-stores';
import { sortByLikeCount } from '@/lib/like-ranking';
import { createSpotSections, filterSpots, type SpotFilters, type SpotSection, type SpotSort } from '@/lib/spot-list';
import { createSearchIndex, searchSpots } from '@/lib/spot-search';
import type { Spot } from '@/services/api-types';

/** Returns `spots`, most liked first. */
export function useRankedSpots(spots: Spot[]): Spot[] {
  const language = useLanguage();
  const getLikeCount = useLikeCountGetter('spot');
  return sortByLikeCount(spots, { language, getLikeCount, getName: (spot) => spot.name });
}

/** Returns the filtered spots in the sections of `sort`. */
export function useSpotSections(sort: SpotSort, filters: SpotFilters): SpotSection[] {
  const rankedSpots = useRankedSpots(useSpots());
  const listOrigin = useListOrigin();
  // The list depends on the clock and the position only while a filter or sort uses them.
  const openAt = useStore(useStores().clock, (state) => (filters.isOpenNowOnly ? state.japanTime : null));
  const origin = sort === 'nearby' ? listOrigin : null;
  return createSpotSections(filterSpots(rankedSpots, { ...filters, openAt }), sort, origin);
}

/** Narrows `sections` to one list of the spots that match `query`. No index is built until there is a query. */
export function useSearchedSections(sections: SpotSection[], query: string): SpotSection[] {
  const language = useLanguage();
  const hasQuery = query.trim() !== '';
  const index = hasQuery ? createSearchIndex(sections.flatMap((section) => section.spots)) : null;
  return index ? [{ titleKey: null, spots: searchSpots(index, query, language) }] : sections;
}

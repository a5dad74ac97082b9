import { useDeferredValue, useState } from 'react';

import { usePositionTracking } from '@/hooks/use-position';
import { useSearchedSections, useSpotSections } from '@/hooks/use-spot-list';
import { NO_SPOT_FILTERS, type SpotFilters, type SpotSection, type SpotSort } from '@/lib/spot-list';

export type SpotSearchOptions = {
  /** Null selects Nearby if location is already allowed, otherwise Area. */
  initialSort: SpotSort | null;
  initialFilters: SpotFilters;
  isMapInitiallyVisible: boolean;
};

type SpotSearch = {
  query: string;
  setQuery: (query: string) => void;
  sort: SpotSort;
  selectSort: (sort: SpotSort) => void;
  filters: SpotFilters;
  updateFilters: (changes: Partial<SpotFilters>) => void;
  clearSearch: () => void;
  isMapVisible: boolean;
  toggleMap: () => void;
  sections: SpotSection[];
  /** Identifies the query, sort and filters that `sections` was computed for. */
  resultKey: string;
};

/** The search screen's state and results. The list filters by city under Area, and by genre under the other sorts. */
export function useSpotSearch({ initialSort, initialFilters, isMapInitiallyVisible }: SpotSearchOptions): SpotSearch {
  const { status, requestPermission } = usePositionTracking();
  const [query, setQuery] = useState('');
  const [selectedSort, setSelectedSort] = useState(initialSort);
  const [filters, setFilters] = useState(initialFilters);
  const [isMapVisible, setIsMapVisible] = useState(isMapInitiallyVisible);

  if (selectedSort === null && status !== 'checking') {
    setSelectedSort(status === 'available' || status === 'locating' ? 'nearby' : 'area');
  }
  const sort = selectedSort ?? 'area';
  const deferredQuery = useDeferredValue(query);
  // Clustering depends on the order of the pins, so the map must not follow the order by distance.
  const resultSort = isMapVisible ? 'mostLiked' : sort;
  const sections = useSearchedSections(useSpotSections(resultSort, filters), deferredQuery);
  const resultKey = JSON.stringify([deferredQuery, sort, filters]);

  function updateFilters(changes: Partial<SpotFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  function selectSort(nextSort: SpotSort): void {
    setSelectedSort(nextSort);
    updateFilters(nextSort === 'area' ? { genre: null } : { city: null });
    if (nextSort === 'nearby' && status !== 'available') void requestPermission();
  }

  function toggleMap(): void {
    // Area has no genre chips, so a genre chosen on the map would filter its list invisibly.
    if (sort === 'area' && filters.genre) setSelectedSort('genre');
    setIsMapVisible(!isMapVisible);
  }

  function clearSearch(): void {
    setQuery('');
    setFilters(NO_SPOT_FILTERS);
  }

  return {
    query,
    setQuery,
    sort,
    selectSort,
    filters,
    updateFilters,
    clearSearch,
    isMapVisible,
    toggleMap,
    sections,
    resultKey,
  };
}

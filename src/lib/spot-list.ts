import { findActiveClosure } from '@/lib/closures';
import { type Coordinates, sortByDistance } from '@/lib/geo';
import type { JapanTime } from '@/lib/japan-date';
import { getOpeningStatus } from '@/lib/opening-hours';
import { CITIES, GENRES } from '@/lib/taxonomy';
import type { City, Genre, Spot } from '@/services/api-types';

export const SPOT_SORTS = ['nearby', 'area', 'genre', 'mostLiked'] as const;

export type SpotSort = (typeof SPOT_SORTS)[number];

export type SpotFilters = { city: City | null; genre: Genre | null; isOpenNowOnly: boolean; isLocalPickOnly: boolean };

export const NO_SPOT_FILTERS: SpotFilters = { city: null, genre: null, isOpenNowOnly: false, isLocalPickOnly: false };

export type SpotSection = {
  /** Translation key under `common`; null for a list without sections. */
  titleKey: `city.${City}` | `genre.${Genre}` | null;
  spots: readonly Spot[];
};

/** A spot with unknown hours, or with an active closure, is not open. */
function isSpotOpen(spot: Spot, japanTime: JapanTime): boolean {
  return getOpeningStatus(spot.openingHours, japanTime)?.isOpen === true && !findActiveClosure(spot, japanTime.date);
}

type SpotCriteria = Omit<SpotFilters, 'isOpenNowOnly'> & { openAt: JapanTime | null };

export function filterSpots(spots: readonly Spot[], { city, genre, isLocalPickOnly, openAt }: SpotCriteria): Spot[] {
  return spots.filter(
    (spot) =>
      (!city || spot.city === city) &&
      (!genre || spot.genre === genre) &&
      (!isLocalPickOnly || spot.localPick) &&
      (!openAt || isSpotOpen(spot, openAt)),
  );
}

/** Arranges `rankedSpots`, which are in Most liked order. Nearby falls back to Area when `origin` is null. */
export function createSpotSections(
  rankedSpots: readonly Spot[],
  sort: SpotSort,
  origin: Coordinates | null,
): SpotSection[] {
  if (sort === 'mostLiked') return [{ titleKey: null, spots: rankedSpots }];
  if (sort === 'nearby' && origin) return [{ titleKey: null, spots: sortByDistance(rankedSpots, origin) }];

  const sections: SpotSection[] =
    sort === 'genre'
      ? GENRES.map((genre) => ({
          titleKey: `genre.${genre}`,
          spots: rankedSpots.filter((spot) => spot.genre === genre),
        }))
      : CITIES.map((city) => ({ titleKey: `city.${city}`, spots: rankedSpots.filter((spot) => spot.city === city) }));
  return sections.filter((section) => section.spots.length > 0);
}

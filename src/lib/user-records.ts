import type { Favorite, SavedLocation } from '@/services/api-types';

export const MAX_SAVED_LOCATION_COUNT = 200;
export const MAX_LABEL_LENGTH = 40;

export type UserRecords = { favorites: Favorite[]; savedLocations: SavedLocation[] };

export type Mutation =
  | { type: 'putFavorite'; favorite: Favorite }
  | { type: 'deleteFavorite'; spotId: string }
  | { type: 'mergeFavorites'; favorites: Favorite[] }
  | { type: 'putSavedLocation'; location: SavedLocation }
  | { type: 'deleteSavedLocation'; id: string }
  | { type: 'mergeSavedLocations'; locations: SavedLocation[] };

export const EMPTY_RECORDS: UserRecords = { favorites: [], savedLocations: [] };

/** Five decimals is about one meter. */
export function hasSameCoordinates(first: Pick<SavedLocation, 'lat' | 'lng'>, second: typeof first): boolean {
  return first.lat.toFixed(5) === second.lat.toFixed(5) && first.lng.toFixed(5) === second.lng.toFixed(5);
}

export function isDuplicateLocation(first: SavedLocation, second: SavedLocation): boolean {
  return first.id === second.id || (first.label === second.label && hasSameCoordinates(first, second));
}

function isDuplicateFavorite(first: Favorite, second: Favorite): boolean {
  return first.spotId === second.spotId;
}

function appendUnique<Item>(
  items: Item[],
  additions: Item[],
  isDuplicate: (first: Item, second: Item) => boolean,
): Item[] {
  const result = [...items];
  for (const addition of additions) {
    if (!result.some((item) => isDuplicate(item, addition))) result.push(addition);
  }
  return result;
}

/** Returns `records` as the server will hold them after it accepts `mutation`. */
export function applyMutation(records: UserRecords, mutation: Mutation): UserRecords {
  const { favorites, savedLocations } = records;

  switch (mutation.type) {
    case 'putFavorite':
      return { savedLocations, favorites: appendUnique(favorites, [mutation.favorite], isDuplicateFavorite) };
    case 'deleteFavorite':
      return { savedLocations, favorites: favorites.filter(({ spotId }) => spotId !== mutation.spotId) };
    case 'mergeFavorites':
      return { savedLocations, favorites: appendUnique(favorites, mutation.favorites, isDuplicateFavorite) };
    case 'putSavedLocation': {
      const otherLocations = savedLocations.filter(({ id }) => id !== mutation.location.id);
      return { favorites, savedLocations: [...otherLocations, mutation.location] };
    }
    case 'deleteSavedLocation':
      return { favorites, savedLocations: savedLocations.filter(({ id }) => id !== mutation.id) };
    case 'mergeSavedLocations':
      return { favorites, savedLocations: appendUnique(savedLocations, mutation.locations, isDuplicateLocation) };
  }
}

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

/** Sorts both lists newest first. IDs break ties, so every device shows the same order. */
export function sortRecords({ favorites, savedLocations }: UserRecords): UserRecords {
  return {
    favorites: [...favorites].sort((a, b) => compareDescending(a.addedAt + a.spotId, b.addedAt + b.spotId)),
    savedLocations: [...savedLocations].sort((a, b) => compareDescending(a.createdAt + a.id, b.createdAt + b.id)),
  };
}

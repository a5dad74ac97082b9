import type { Favorite, SavedLocation, SavedLocationMergeResult } from '@/services/api-types';

import type { FakeAccount } from './database';
import { assertValidInput, HttpError, requireAccount, type Routes } from './router';

// These rules restate the server's instead of importing the app's, so that a mistake in the app fails a test.
const SAVED_LOCATION_LIMIT = 200;
export const SAVED_LOCATION_LIMIT_MESSAGE = 'You can save up to 200 locations.';
export const UNKNOWN_SPOT_MESSAGE = 'This item is no longer available.';

function addFavorite(account: FakeAccount, favorite: Favorite): void {
  if (account.favorites.every(({ spotId }) => spotId !== favorite.spotId)) account.favorites.push(favorite);
}

function validateLocation({ label }: SavedLocation): void {
  assertValidInput(label.trim() !== '' && [...label].length <= 40);
}

function getDuplicateKey({ label, lat, lng }: SavedLocation): string {
  return `${label}|${lat.toFixed(5)}|${lng.toFixed(5)}`;
}

export const recordRoutes: Routes = {
  'GET /favorites': (context) => ({ items: requireAccount(context).favorites }),

  'POST /favorites/merge': (context) => {
    const account = requireAccount(context);
    for (const favorite of (context.body as { items: Favorite[] }).items) {
      if (context.database.rows.spots.has(favorite.spotId)) addFavorite(account, favorite);
    }
    return { items: account.favorites };
  },

  'PUT /favorites/:spotId': (context) => {
    const [spotId = ''] = context.params;
    const account = requireAccount(context);
    if (!context.database.rows.spots.has(spotId)) throw new HttpError(404, 'not_found', UNKNOWN_SPOT_MESSAGE);
    addFavorite(account, { spotId, addedAt: new Date().toISOString() });
  },

  'DELETE /favorites/:spotId': (context) => {
    const account = requireAccount(context);
    account.favorites = account.favorites.filter(({ spotId }) => spotId !== context.params[0]);
  },

  'GET /saved-locations': (context) => ({ items: requireAccount(context).savedLocations }),

  'POST /saved-locations/merge': (context): SavedLocationMergeResult => {
    const { savedLocations } = requireAccount(context);
    const { items } = context.body as { items: SavedLocation[] };
    items.forEach(validateLocation);

    const rejectedIds: string[] = [];
    for (const item of items) {
      if (savedLocations.some((saved) => saved.id === item.id || getDuplicateKey(saved) === getDuplicateKey(item)))
        continue;
      if (savedLocations.length < SAVED_LOCATION_LIMIT) savedLocations.push(item);
      else rejectedIds.push(item.id);
    }
    return { items: savedLocations, rejectedIds };
  },

  'PUT /saved-locations/:id': (context): SavedLocation => {
    const account = requireAccount(context);
    const [id = ''] = context.params;
    const location = { ...(context.body as Omit<SavedLocation, 'id'>), id };
    validateLocation(location);

    const otherLocations = account.savedLocations.filter((saved) => saved.id !== id);
    if (otherLocations.length >= SAVED_LOCATION_LIMIT)
      throw new HttpError(409, 'saved_location_limit', SAVED_LOCATION_LIMIT_MESSAGE);
    account.savedLocations = [...otherLocations, location];
    return location;
  },

  'DELETE /saved-locations/:id': (context) => {
    const account = requireAccount(context);
    account.savedLocations = account.savedLocations.filter(({ id }) => id !== context.params[0]);
  },
};

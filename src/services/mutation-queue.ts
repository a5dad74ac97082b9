import {
  acknowledgeMutation,
  getLocationIds,
  getMutationLocations,
  rejectMutation,
  requeueRejectedLocations,
  type AccountReplica,
} from '@/lib/account-replica';
import type { Mutation } from '@/lib/user-records';
import type { ApiClient } from '@/services/api-client';
import { isPermanentRejection, type ApiError } from '@/services/api-errors';

/** One signed-in session's access to its account, on the server and on the device. */
export type ReplicaContext = {
  api: ApiClient;
  /** Returns null once the session has ended. */
  readReplica: () => AccountReplica | null;
  /** Does nothing once the session has ended. */
  updateReplica: (update: (replica: AccountReplica) => AccountReplica) => void;
  onRejection: (error: ApiError) => void;
};

/** Resolves to the IDs of the saved locations that exceeded the account's limit. */
async function sendMutation(api: ApiClient, mutation: Mutation): Promise<string[]> {
  switch (mutation.type) {
    case 'putFavorite':
      await api.putFavorite(mutation.favorite.spotId);
      return [];
    case 'deleteFavorite':
      await api.deleteFavorite(mutation.spotId);
      return [];
    case 'mergeFavorites':
      await api.mergeFavorites(mutation.favorites);
      return [];
    case 'putSavedLocation':
      await api.putSavedLocation(mutation.location);
      return [];
    case 'deleteSavedLocation':
      await api.deleteSavedLocation(mutation.id);
      return [];
    case 'mergeSavedLocations':
      return (await api.mergeSavedLocations(mutation.locations)).rejectedIds;
  }
}

function isRetryOfRejection(replica: AccountReplica, mutation: Mutation): boolean {
  const rejectedIds = getLocationIds(replica.rejectedLocations);
  return getMutationLocations(mutation).some(({ id }) => rejectedIds.includes(id));
}

/**
 * Sends the pending mutations in order. A mutation leaves the queue only after the server responded to it; every route
 * is idempotent, so resending after a lost response is safe. Rejects at the first retryable failure.
 */
export async function replayMutationQueue(context: ReplicaContext): Promise<void> {
  for (;;) {
    const replica = context.readReplica();
    const mutation = replica?.pendingMutations[0];
    if (!replica || !mutation) return;

    try {
      const rejectedIds = await sendMutation(context.api, mutation);
      context.updateReplica((current) => acknowledgeMutation(current, mutation, rejectedIds));
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      context.updateReplica((current) => rejectMutation(current, mutation));
      if (!isRetryOfRejection(replica, mutation)) context.onRejection(error);
    }
  }
}

/** Sends the device's changes, then downloads the account's records, which include other devices' changes. */
export async function syncReplica(context: ReplicaContext): Promise<void> {
  await replayMutationQueue(context);

  const [favorites, savedLocations] = await Promise.all([context.api.getFavorites(), context.api.getSavedLocations()]);
  const syncedRecords = { favorites: favorites.items, savedLocations: savedLocations.items };
  context.updateReplica((replica) => requeueRejectedLocations({ ...replica, syncedRecords }));

  await replayMutationQueue(context);
}

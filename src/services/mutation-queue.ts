import {
  acknowledgeMerge,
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

/** Sends `mutation`, and removes it from the queue once the server has accepted it. */
async function sendMutation({ api, updateReplica }: ReplicaContext, mutation: Mutation): Promise<void> {
  switch (mutation.type) {
    case 'putFavorite':
      await api.putFavorite(mutation.favorite.spotId);
      break;
    case 'deleteFavorite':
      await api.deleteFavorite(mutation.spotId);
      break;
    case 'mergeFavorites':
      await api.mergeFavorites(mutation.favorites);
      break;
    case 'putSavedLocation':
      await api.putSavedLocation(mutation.location);
      break;
    case 'deleteSavedLocation':
      await api.deleteSavedLocation(mutation.id);
      break;
    case 'mergeSavedLocations': {
      const mergeResult = await api.mergeSavedLocations(mutation.locations);
      updateReplica((replica) => acknowledgeMerge(replica, mutation, mergeResult));
      return;
    }
  }
  updateReplica((replica) => acknowledgeMutation(replica, mutation));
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
      await sendMutation(context, mutation);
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

import {
  applyMutation,
  EMPTY_RECORDS,
  isDuplicateLocation,
  MAX_SAVED_LOCATION_COUNT,
  type Mutation,
  type UserRecords,
} from '@/lib/user-records';
import type { SavedLocation, SavedLocationMergeResult } from '@/services/api-types';

/** The device's copy of one account's records, with the changes that the server does not have. */
export type AccountReplica = {
  syncedRecords: UserRecords;
  /** The mutation queue, oldest first. */
  pendingMutations: Mutation[];
  /** Saved locations that the server refused. They exist only on this device. */
  rejectedLocations: SavedLocation[];
};

export const EMPTY_REPLICA: AccountReplica = {
  syncedRecords: EMPTY_RECORDS,
  pendingMutations: [],
  rejectedLocations: [],
};

export function getMutationLocations(mutation: Mutation): SavedLocation[] {
  if (mutation.type === 'putSavedLocation') return [mutation.location];
  return mutation.type === 'mergeSavedLocations' ? mutation.locations : [];
}

function excludeIds(locations: SavedLocation[], ids: string[]): SavedLocation[] {
  return locations.filter(({ id }) => !ids.includes(id));
}

export function getLocationIds(locations: SavedLocation[]): string[] {
  return locations.map(({ id }) => id);
}

/** Returns what the user sees: the synced and rejected records, with every pending mutation applied. */
export function getVisibleRecords({ syncedRecords, pendingMutations, rejectedLocations }: AccountReplica): UserRecords {
  const syncedLocations = excludeIds(syncedRecords.savedLocations, getLocationIds(rejectedLocations));
  const records = { ...syncedRecords, savedLocations: [...syncedLocations, ...rejectedLocations] };
  return pendingMutations.reduce(applyMutation, records);
}

export function enqueueMutation(replica: AccountReplica, mutation: Mutation): AccountReplica {
  return { ...replica, pendingMutations: [...replica.pendingMutations, mutation] };
}

/** Removes `mutation` from the queue. The server accepted it, except for the saved locations in `rejectedIds`. */
export function acknowledgeMutation(
  replica: AccountReplica,
  mutation: Mutation,
  rejectedIds: string[] = [],
): AccountReplica {
  const locations = getMutationLocations(mutation);
  const affectedIds = mutation.type === 'deleteSavedLocation' ? [mutation.id] : getLocationIds(locations);
  const { favorites, savedLocations } = applyMutation(replica.syncedRecords, mutation);

  return {
    syncedRecords: { favorites, savedLocations: excludeIds(savedLocations, rejectedIds) },
    pendingMutations: replica.pendingMutations.filter((pendingMutation) => pendingMutation !== mutation),
    rejectedLocations: [
      ...excludeIds(replica.rejectedLocations, affectedIds),
      ...locations.filter(({ id }) => rejectedIds.includes(id)),
    ],
  };
}

function replaceLocationId(replica: AccountReplica, localId: string, accountId: string): AccountReplica {
  function replaceId<Item extends { id: string }>(item: Item): Item {
    return item.id === localId ? { ...item, id: accountId } : item;
  }

  return {
    ...replica,
    syncedRecords: { ...replica.syncedRecords, savedLocations: replica.syncedRecords.savedLocations.map(replaceId) },
    pendingMutations: replica.pendingMutations.map((mutation) => {
      if (mutation.type === 'putSavedLocation') return { ...mutation, location: replaceId(mutation.location) };
      return mutation.type === 'deleteSavedLocation' ? replaceId(mutation) : mutation;
    }),
  };
}

/**
 * Acknowledges a merge of saved locations. A location that the server skipped as a duplicate takes the ID of the
 * account's copy, so that renaming or deleting it applies to that copy.
 */
export function acknowledgeMerge(
  replica: AccountReplica,
  mutation: Mutation,
  { items: accountLocations, rejectedIds }: SavedLocationMergeResult,
): AccountReplica {
  let result = acknowledgeMutation(replica, mutation, rejectedIds);
  const serverIds = getLocationIds([...replica.syncedRecords.savedLocations, ...accountLocations]);

  for (const skippedLocation of excludeIds(result.syncedRecords.savedLocations, serverIds)) {
    const accountCopy = accountLocations.find((location) => isDuplicateLocation(location, skippedLocation));
    if (accountCopy) result = replaceLocationId(result, skippedLocation.id, accountCopy.id);
  }
  return result;
}

/** Removes `mutation` from the queue after a permanent rejection. Its saved locations stay on the device. */
export function rejectMutation(replica: AccountReplica, mutation: Mutation): AccountReplica {
  const rejectedIds = getLocationIds(getMutationLocations(mutation));
  return { ...acknowledgeMutation(replica, mutation, rejectedIds), syncedRecords: replica.syncedRecords };
}

/** Queues the rejected locations again when the account is below its limit. */
export function requeueRejectedLocations(replica: AccountReplica): AccountReplica {
  const canRetry =
    replica.rejectedLocations.length > 0 &&
    replica.pendingMutations.length === 0 &&
    replica.syncedRecords.savedLocations.length < MAX_SAVED_LOCATION_COUNT;
  return canRetry
    ? enqueueMutation(replica, { type: 'mergeSavedLocations', locations: replica.rejectedLocations })
    : replica;
}

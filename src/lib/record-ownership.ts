import { EMPTY_REPLICA, enqueueMutation, type AccountReplica } from '@/lib/account-replica';
import { isRecord } from '@/lib/json';
import { applyMutation, EMPTY_RECORDS, type Mutation, type UserRecords } from '@/lib/user-records';

/** Every favorite, saved location and queued change on the device, by owner. */
export type OwnedRecords = { anonymousRecords: UserRecords; replicasByUserId: Record<string, AccountReplica> };

export const EMPTY_OWNED_RECORDS: OwnedRecords = { anonymousRecords: EMPTY_RECORDS, replicasByUserId: {} };

export function getReplica(records: OwnedRecords, userId: string): AccountReplica {
  return records.replicasByUserId[userId] ?? EMPTY_REPLICA;
}

export function setReplica(records: OwnedRecords, userId: string, replica: AccountReplica): OwnedRecords {
  return { ...records, replicasByUserId: { ...records.replicasByUserId, [userId]: replica } };
}

/** Queues `mutation` for `userId`, or applies it to the anonymous records when `userId` is null. */
export function recordMutation(records: OwnedRecords, userId: string | null, mutation: Mutation): OwnedRecords {
  return userId === null
    ? { ...records, anonymousRecords: applyMutation(records.anonymousRecords, mutation) }
    : setReplica(records, userId, enqueueMutation(getReplica(records, userId), mutation));
}

function transferAnonymousRecords(records: OwnedRecords, userId: string): OwnedRecords {
  const { favorites, savedLocations: locations } = records.anonymousRecords;
  let result = { ...records, anonymousRecords: EMPTY_RECORDS };
  if (favorites.length > 0) result = recordMutation(result, userId, { type: 'mergeFavorites', favorites });
  if (locations.length > 0) result = recordMutation(result, userId, { type: 'mergeSavedLocations', locations });
  return result;
}

/**
 * Makes `userId` (null when signed out) the active owner. Other users keep only their unsent changes, and the anonymous
 * records move to the signed-in user. Idempotent, so a launch completes a change of owner that a crash interrupted.
 */
export function activateOwner(records: OwnedRecords, userId: string | null): OwnedRecords {
  const replicasByUserId: OwnedRecords['replicasByUserId'] = {};
  for (const [ownerId, replica] of Object.entries(records.replicasByUserId)) {
    if (ownerId === userId) {
      replicasByUserId[ownerId] = replica;
    } else if (replica.pendingMutations.length > 0 || replica.rejectedLocations.length > 0) {
      replicasByUserId[ownerId] = { ...replica, syncedRecords: EMPTY_RECORDS };
    }
  }

  const result = { ...records, replicasByUserId };
  return userId === null ? result : transferAnonymousRecords(result, userId);
}

function isObjectArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(isRecord);
}

function isUserRecords(value: unknown): boolean {
  return isRecord(value) && isObjectArray(value.favorites) && isObjectArray(value.savedLocations);
}

function isAccountReplica(value: unknown): boolean {
  return (
    isRecord(value) &&
    isUserRecords(value.syncedRecords) &&
    isObjectArray(value.pendingMutations) &&
    isObjectArray(value.rejectedLocations)
  );
}

export function isOwnedRecords(value: unknown): value is OwnedRecords {
  return (
    isRecord(value) &&
    isUserRecords(value.anonymousRecords) &&
    isRecord(value.replicasByUserId) &&
    Object.values(value.replicasByUserId).every(isAccountReplica)
  );
}

import { and, desc, eq, ne } from 'drizzle-orm';
import { lockUser } from '../account/service.ts';
import { getFirstRow, runTransaction, type Database, type Queryable } from '../database/client.ts';
import { savedLocations } from '../database/schema.ts';
import { ApiError } from '../http/api-error.ts';
import type { MergeResult, SavedLocation } from './schemas.ts';

const MAX_LOCATION_COUNT = 200;
// About one metre.
const DUPLICATE_DECIMAL_COUNT = 5;

const LIMIT_MESSAGE = {
  ja: `保存できる場所は${MAX_LOCATION_COUNT}件までです。不要な場所を削除してください。`,
  en: `You can save up to ${MAX_LOCATION_COUNT} locations. Delete one to make room.`,
  zh: `最多可保存${MAX_LOCATION_COUNT}个地点，请先删除不需要的地点。`,
  ko: `장소는 최대 ${MAX_LOCATION_COUNT}개까지 저장할 수 있습니다. 필요 없는 장소를 삭제해 주세요.`,
};

type SavedLocationRow = typeof savedLocations.$inferSelect;

function toSavedLocation({ id, label, lat, lng, createdAt }: SavedLocationRow): SavedLocation {
  return { id, label, lat, lng, createdAt: createdAt.toISOString() };
}

function toRow(userId: string, location: SavedLocation): SavedLocationRow {
  return { ...location, userId, createdAt: new Date(location.createdAt) };
}

function getDuplicateKey({ label, lat, lng }: SavedLocation): string {
  return [lat.toFixed(DUPLICATE_DECIMAL_COUNT), lng.toFixed(DUPLICATE_DECIMAL_COUNT), label].join();
}

/** Returns the candidates that repeat neither a stored location nor an earlier candidate. */
function removeDuplicates(candidates: SavedLocation[], storedLocations: SavedLocation[]): SavedLocation[] {
  const seenIds = new Set(storedLocations.map((location) => location.id));
  const seenKeys = new Set(storedLocations.map(getDuplicateKey));
  const uniqueLocations: SavedLocation[] = [];
  for (const candidate of candidates) {
    const key = getDuplicateKey(candidate);
    if (seenIds.has(candidate.id) || seenKeys.has(key)) continue;
    seenIds.add(candidate.id);
    seenKeys.add(key);
    uniqueLocations.push(candidate);
  }
  return uniqueLocations;
}

export async function listSavedLocations(database: Queryable, userId: string): Promise<SavedLocation[]> {
  const rows = await database
    .select()
    .from(savedLocations)
    .where(eq(savedLocations.userId, userId))
    .orderBy(desc(savedLocations.createdAt), savedLocations.id);
  return rows.map(toSavedLocation);
}

/** Inserts location, or updates its label and coordinates. Throws 409 when an insert would exceed the limit. */
export function saveLocation(database: Database, userId: string, location: SavedLocation): Promise<SavedLocation> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const isOtherLocation = and(eq(savedLocations.userId, userId), ne(savedLocations.id, location.id));
    const otherLocationCount = await transaction.$count(savedLocations, isOtherLocation);
    if (otherLocationCount >= MAX_LOCATION_COUNT) throw new ApiError(409, 'saved_location_limit', LIMIT_MESSAGE);

    const { label, lat, lng } = location;
    const rows = await transaction
      .insert(savedLocations)
      .values(toRow(userId, location))
      .onConflictDoUpdate({ target: [savedLocations.userId, savedLocations.id], set: { label, lat, lng } })
      .returning();
    return toSavedLocation(getFirstRow(rows));
  });
}

/** Adds the locations that are not duplicates, in order, up to the limit. */
export function mergeSavedLocations(
  database: Database,
  userId: string,
  locations: SavedLocation[],
): Promise<MergeResult> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const storedLocations = await listSavedLocations(transaction, userId);
    const newLocations = removeDuplicates(locations, storedLocations);
    const remainingCapacity = MAX_LOCATION_COUNT - storedLocations.length;

    const acceptedRows = newLocations.slice(0, remainingCapacity).map((location) => toRow(userId, location));
    if (acceptedRows.length > 0) await transaction.insert(savedLocations).values(acceptedRows);
    return {
      items: await listSavedLocations(transaction, userId),
      rejectedIds: newLocations.slice(remainingCapacity).map((location) => location.id),
    };
  });
}

export async function deleteSavedLocation(database: Database, userId: string, id: string): Promise<void> {
  await database.delete(savedLocations).where(and(eq(savedLocations.userId, userId), eq(savedLocations.id, id)));
}

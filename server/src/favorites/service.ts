import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/client.ts';
import { favorites, spots } from '../database/schema.ts';
import type { Favorite } from './schemas.ts';

/** Returns the user's favorites, newest first, including those of unpublished spots. */
export async function listFavorites(database: Database, userId: string): Promise<Favorite[]> {
  const rows = await database
    .select()
    .from(favorites)
    .where(eq(favorites.userId, userId))
    .orderBy(desc(favorites.addedAt), favorites.spotId);
  return rows.map(({ spotId, addedAt }) => ({ spotId, addedAt: addedAt.toISOString() }));
}

/**
 * Stores the items whose spot exists and returns their number. The spot may be unpublished, since a device can send
 * a change long after it was made. An existing favorite keeps its addedAt.
 */
export async function addFavorites(database: Database, userId: string, items: Favorite[]): Promise<number> {
  const spotIds = items.map((item) => item.spotId);
  const existingSpots = await database.select({ id: spots.id }).from(spots).where(inArray(spots.id, spotIds));
  const existingSpotIds = new Set(existingSpots.map((spot) => spot.id));
  const rows = items
    .filter((item) => existingSpotIds.has(item.spotId))
    .map(({ spotId, addedAt }) => ({ userId, spotId, addedAt: new Date(addedAt) }));
  if (rows.length > 0) await database.insert(favorites).values(rows).onConflictDoNothing();
  return rows.length;
}

export async function removeFavorite(database: Database, userId: string, spotId: string): Promise<void> {
  await database.delete(favorites).where(and(eq(favorites.userId, userId), eq(favorites.spotId, spotId)));
}

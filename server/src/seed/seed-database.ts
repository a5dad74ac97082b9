import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { limitAsync, memoize } from 'es-toolkit';
import { runContentTransaction } from '../catalog/content-transaction.ts';
import type { Database } from '../database/client.ts';
import { courses, frames, spots, type ContentTable } from '../database/schema.ts';
import type { ImageKind } from '../media/process-image.ts';
import { storeImage } from '../media/service.ts';
import { readSeedFiles, SEED_DIRECTORY, type SeedFiles } from './seed-files.ts';

// Opening a database connection needs libuv's thread pool, and can time out behind a long queue of images.
const MAX_CONCURRENT_IMAGE_COUNT = 3;

type InsertedCounts = Record<keyof SeedFiles, number>;

async function omitStoredItems<Item extends { id: string }>(
  database: Database,
  table: ContentTable,
  items: Item[],
): Promise<Item[]> {
  const storedRows = await database.select({ id: table.id }).from(table);
  const storedIds = new Set(storedRows.map((row) => row.id));
  return items.filter((item) => !storedIds.has(item.id));
}

/** Returns a function that stores a file of directory, once however often it is called, and returns its URL. */
function createImageLoader(
  database: Database,
  directory: string,
  kind: ImageKind,
): (fileName: string) => Promise<string> {
  async function storeFile(fileName: string): Promise<string> {
    const { url } = await storeImage(database, await readFile(path.join(SEED_DIRECTORY, directory, fileName)), kind);
    return url;
  }
  return memoize(limitAsync(storeFile, MAX_CONCURRENT_IMAGE_COUNT));
}

/**
 * Publishes the starter items whose IDs are not stored yet. Retired items keep their rows, so running this again
 * never overwrites or restores anything that an editor changed.
 */
export async function seedDatabase(database: Database): Promise<InsertedCounts> {
  const seedFiles = await readSeedFiles();
  const newSpots = await omitStoredItems(database, spots, seedFiles.spots);
  const newCourses = await omitStoredItems(database, courses, seedFiles.courses);
  const newFrames = await omitStoredItems(database, frames, seedFiles.frames);

  const loadPhoto = createImageLoader(database, 'images', 'photo');
  const loadOverlay = createImageLoader(database, 'frames', 'frame');
  const spotRows = await Promise.all(
    newSpots.map(async ({ images, ...spot }) => ({
      ...spot,
      photos: await Promise.all(images.map(loadPhoto)),
      photoCredits: images.map(() => ''),
    })),
  );
  const frameRows = await Promise.all(
    newFrames.map(async ({ overlay, ...frame }) => ({ ...frame, overlayUrl: await loadOverlay(overlay) })),
  );

  await runContentTransaction(database, async (transaction, revision) => {
    const state = { revision, published: true, updatedAt: new Date() };
    for (const row of spotRows) await transaction.insert(spots).values({ ...row, ...state });
    for (const row of newCourses) await transaction.insert(courses).values({ ...row, ...state });
    for (const row of frameRows) await transaction.insert(frames).values({ ...row, ...state });
  });
  return { spots: spotRows.length, courses: newCourses.length, frames: frameRows.length };
}

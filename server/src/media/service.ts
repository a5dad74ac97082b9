import { hash } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import { isVisible } from '../catalog/visibility.ts';
import type { Orientation } from '../common/taxonomy.ts';
import type { Queryable } from '../database/client.ts';
import { images, spots } from '../database/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { processImage, type ImageKind } from './process-image.ts';
import type { ImageSize, MediaSize } from './schemas.ts';

export const MEDIA_URL_PREFIX = '/media/';

type StoredImage = { url: string; orientation: Orientation };

/** Stores input under its content hash, so storing the same file again adds nothing. */
export async function storeImage(database: Queryable, input: Buffer, kind: ImageKind): Promise<StoredImage> {
  const { orientation, ...image } = await processImage(input, kind);
  const id = hash('sha256', image.detailData);
  await database
    .insert(images)
    .values({ id, ...image })
    .onConflictDoNothing();
  return { url: MEDIA_URL_PREFIX + id, orientation };
}

export async function getImage(
  database: Queryable,
  id: string,
  size: ImageSize,
): Promise<{ contentType: string; data: Buffer }> {
  const [image] = await database
    .select({ contentType: images.contentType, data: size === 'list' ? images.listData : images.detailData })
    .from(images)
    .where(eq(images.id, id));
  if (!image) throw createNotFoundError('image', id);
  return image;
}

/** Returns the byte counts of the photos of published spots. */
export function listMediaSizes(database: Queryable): Promise<MediaSize[]> {
  const url = sql<string>`${MEDIA_URL_PREFIX} || ${images.id}`;
  const photoUrls = database
    .select({ url: sql`unnest(${spots.photos})` })
    .from(spots)
    .where(isVisible(spots));
  return database
    .select({
      url,
      detailBytes: sql<number>`octet_length(${images.detailData})`,
      listBytes: sql<number>`octet_length(${images.listData})`,
    })
    .from(images)
    .where(inArray(url, photoUrls))
    .orderBy(images.id);
}

import { and, eq, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import sharp from 'sharp';
import type { Orientation } from '../../common/taxonomy.ts';
import type { Queryable } from '../../database/client.ts';
import { images } from '../../database/schema.ts';
import { createValidationError } from '../../http/api-error.ts';
import { MEDIA_URL_PREFIX } from '../../media/service.ts';

const UNKNOWN_IMAGE_MESSAGE = {
  ja: '画像が見つかりません。もう一度アップロードしてください。',
  en: 'The image was not found. Upload it again.',
};

function getImageId(url: string): string {
  return url.slice(MEDIA_URL_PREFIX.length);
}

/** Rejects with 422 at the field `photos` unless every URL names a stored image. */
export async function assertPhotosExist(queryable: Queryable, urls: string[]): Promise<void> {
  const ids = uniq(urls.map(getImageId));
  const storedCount = await queryable.$count(images, inArray(images.id, ids));
  if (storedCount < ids.length) throw createValidationError({ photos: UNKNOWN_IMAGE_MESSAGE });
}

/** Rejects with 422 at the field `overlayUrl` unless url names a stored overlay. Only overlays are stored as PNG. */
export async function getOverlayOrientation(queryable: Queryable, url: string): Promise<Orientation> {
  const [overlay] = await queryable
    .select({ data: images.listData })
    .from(images)
    .where(and(eq(images.id, getImageId(url)), eq(images.contentType, 'image/png')));
  if (!overlay) throw createValidationError({ overlayUrl: UNKNOWN_IMAGE_MESSAGE });
  const { width, height } = await sharp(overlay.data).metadata();
  return width > height ? 'landscape' : 'portrait';
}

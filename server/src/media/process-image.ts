import sharp, { type Metadata } from 'sharp';
import type { Orientation } from '../common/taxonomy.ts';
import { ApiError } from '../http/api-error.ts';
import { createImageError, MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from './image-errors.ts';

export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const DETAIL_BOUNDS = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true } as const;
const LIST_BOUNDS = { width: 480, height: 640, fit: 'inside', withoutEnlargement: true } as const;
const LINK_PREVIEW_DIMENSIONS = { width: 1200, height: 630 };
const FRAME_DIMENSIONS = { portrait: { width: 1536, height: 2048 }, landscape: { width: 2048, height: 1536 } };
const FRAME_ASPECT_RATIO_TOLERANCE = 0.01;
const MIN_FRAME_TRANSPARENT_FRACTION = 0.1;
const MAX_TRANSPARENT_ALPHA = 127;
const MAX_OPTIMIZED_BYTES = 768 * 1024;

export type ImageKind = 'photo' | 'frame';

type ProcessedImage = { contentType: string; detailData: Buffer; listData: Buffer; orientation: Orientation };

function getOrientation({ autoOrient }: Metadata): Orientation {
  return autoOrient.width > autoOrient.height ? 'landscape' : 'portrait';
}

/** A small still image without metadata needs no re-encoding, which would only cost time and quality. */
function isOptimized(input: Buffer, { exif, xmp, iptc, icc, comments, pages = 1 }: Metadata): boolean {
  const hasMetadata = [exif, xmp, iptc, icc, comments].some((block) => block !== undefined);
  return input.length <= MAX_OPTIMIZED_BYTES && pages === 1 && !hasMetadata;
}

async function getTransparentFraction(png: Buffer): Promise<number> {
  const alphaValues = await sharp(png).ensureAlpha().extractChannel('alpha').raw().toBuffer();
  return alphaValues.filter((alpha) => alpha <= MAX_TRANSPARENT_ALPHA).length / alphaValues.length;
}

async function processPhoto(input: Buffer, metadata: Metadata): Promise<ProcessedImage> {
  const fitsBounds = metadata.width <= DETAIL_BOUNDS.width && metadata.height <= DETAIL_BOUNDS.height;
  const isReusable = metadata.format === 'webp' && fitsBounds && isOptimized(input, metadata);
  const detailData = isReusable ? input : await sharp(input).autoOrient().resize(DETAIL_BOUNDS).webp().toBuffer();
  const listData = await sharp(detailData).resize(LIST_BOUNDS).webp().toBuffer();
  return { contentType: 'image/webp', detailData, listData, orientation: getOrientation(metadata) };
}

async function processFrame(input: Buffer, metadata: Metadata): Promise<ProcessedImage> {
  if (metadata.format !== 'png') throw createImageError('frame_not_png');
  const orientation = getOrientation(metadata);
  const { width, height } = FRAME_DIMENSIONS[orientation];
  const aspectRatio = metadata.autoOrient.width / metadata.autoOrient.height;
  if (Math.abs(aspectRatio - width / height) > FRAME_ASPECT_RATIO_TOLERANCE)
    throw createImageError('frame_aspect_ratio');

  const isReusable = metadata.width === width && metadata.height === height && isOptimized(input, metadata);
  const detailData = isReusable
    ? input
    : await sharp(input).autoOrient().resize({ width, height, fit: 'fill' }).png().toBuffer();
  const listData = await sharp(detailData).resize(LIST_BOUNDS).png().toBuffer();
  const transparentFraction = await getTransparentFraction(listData);
  if (transparentFraction < MIN_FRAME_TRANSPARENT_FRACTION) throw createImageError('frame_not_transparent');
  return { contentType: 'image/png', detailData, listData, orientation };
}

/** Returns both sizes of input, upright and without metadata. Throws 413 or 422 for an unacceptable file. */
export async function processImage(input: Buffer, kind: ImageKind): Promise<ProcessedImage> {
  if (input.length > MAX_IMAGE_BYTES) throw createImageError('image_too_large');
  try {
    // Reads only the header. sharp's own pixel limit is off so that ours can name the cause.
    const metadata = await sharp(input, { limitInputPixels: false }).metadata();
    if (!SUPPORTED_FORMATS.includes(metadata.format)) throw createImageError('unsupported_image');
    if (metadata.width * metadata.height > MAX_IMAGE_MEGAPIXELS * 1e6) throw createImageError('image_too_many_pixels');
    return await (kind === 'frame' ? processFrame(input, metadata) : processPhoto(input, metadata));
  } catch (error) {
    throw error instanceof ApiError ? error : createImageError('unsupported_image');
  }
}

/** Crops input for Open Graph, as JPEG, because several messengers show no preview for WebP. */
export function createLinkPreview(input: Buffer): Promise<Buffer> {
  return sharp(input).resize(LINK_PREVIEW_DIMENSIONS).flatten({ background: 'white' }).jpeg().toBuffer();
}

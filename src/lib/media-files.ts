import type { Frame, MediaSize, Spot } from '@/services/api-types';

export type ImageSize = 'list' | 'detail';
export type MediaKind = 'photo' | 'overlay';

/** `name` is the file name on the device; `path` is the request path on the API. */
export type MediaFile = { name: string; path: string };

const IMAGE_SIGNATURES = ['\x89PNG', 'RIFF', '\xff\xd8\xff'];

// Media paths end in a content hash, so a stored file never becomes stale.
function getContentHash(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getPhotoFile(path: string, size: ImageSize): MediaFile {
  return { name: `photo-${getContentHash(path)}-${size}.webp`, path: size === 'list' ? `${path}?size=list` : path };
}

export function getOverlayFile(path: string): MediaFile {
  return { name: `overlay-${getContentHash(path)}.png`, path };
}

export function hasMediaKind(fileName: string, kind: MediaKind): boolean {
  return fileName.startsWith(`${kind}-`);
}

/** Lists both sizes of each distinct photo. The list size comes first, so that a partial download covers every spot. */
export function listPhotoFiles(spots: Spot[]): MediaFile[] {
  const paths = [...new Set(spots.flatMap((spot) => spot.photos))];
  return [...paths.map((path) => getPhotoFile(path, 'list')), ...paths.map((path) => getPhotoFile(path, 'detail'))];
}

export function listOverlayFiles(frames: Frame[]): MediaFile[] {
  return [...new Set(frames.map((frame) => frame.overlayUrl))].map(getOverlayFile);
}

export function sumPhotoBytes(photoFiles: MediaFile[], mediaSizes: MediaSize[]): number {
  const bytesByName = new Map<string, number>();
  for (const { url, listBytes, detailBytes } of mediaSizes) {
    bytesByName.set(getPhotoFile(url, 'list').name, listBytes);
    bytesByName.set(getPhotoFile(url, 'detail').name, detailBytes);
  }
  return photoFiles.reduce((totalBytes, { name }) => totalBytes + (bytesByName.get(name) ?? 0), 0);
}

/** Returns whether `bytes` start like a PNG, WebP or JPEG file. */
export function hasImageSignature(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  return IMAGE_SIGNATURES.some((signature) => header.startsWith(signature));
}

/** Formats in decimal megabytes, as phones show their storage. */
export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)}\u00A0MB`;
}

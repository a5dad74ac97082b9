import type { DeviceRotation } from '@/lib/device-rotation';
import type { Size } from '@/lib/map-projection';
import type { Frame } from '@/services/api-types';

export type FrameOrientation = Frame['orientation'];

type ViewfinderLayout = {
  /** The camera preview, in the coordinates of the portrait screen. */
  previewSize: Size;
  /** The overlay before it is rotated to stay upright. After that rotation it covers the preview exactly. */
  overlaySize: Size;
};

const COMPOSITE_PIXEL_SIZES: Record<FrameOrientation, Size> = {
  portrait: { width: 1536, height: 2048 },
  landscape: { width: 2048, height: 1536 },
};

/** Returns width divided by height. */
export function getFrameAspectRatio(orientation: FrameOrientation): number {
  const { width, height } = COMPOSITE_PIXEL_SIZES[orientation];
  return width / height;
}

/**
 * Returns the layout size of a view whose capture is within a point of the composite's pixel size. It is in whole
 * points, because iOS can round a fractional size up and leave a blank line along the edge of the capture.
 */
export function getCompositeLayoutSize(orientation: FrameOrientation, pixelRatio: number): Size {
  const { width, height } = COMPOSITE_PIXEL_SIZES[orientation];
  return { width: Math.round(width / pixelRatio), height: Math.round(height / pixelRatio) };
}

/** Returns the largest size with the frame's aspect ratio that fits in `availableSize`. */
export function fitFrame(orientation: FrameOrientation, availableSize: Size): Size {
  const aspectRatio = getFrameAspectRatio(orientation);
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function rotateSize(size: Size, rotation: DeviceRotation): Size {
  return Math.abs(rotation) === 90 ? { width: size.height, height: size.width } : size;
}

/**
 * The camera writes photos upright however the phone is held. Keeping the overlay upright too means that the composite
 * is always the same center crop as the preview, and that no photo needs rotating.
 */
export function getViewfinderLayout(
  orientation: FrameOrientation,
  rotation: DeviceRotation,
  availableSize: Size,
): ViewfinderLayout {
  const overlaySize = fitFrame(orientation, rotateSize(availableSize, rotation));
  return { overlaySize, previewSize: rotateSize(overlaySize, rotation) };
}

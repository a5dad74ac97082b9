import type { Fortune } from '@/lib/fortune';
import type { FrameOrientation } from '@/lib/frame-geometry';

/** A captured photo with everything that its preview needs, so that a catalog sync cannot change it. */
export type FramedPhoto = {
  /** The camera's temporary file. */
  photoUri: string;
  overlayUri: string;
  orientation: FrameOrientation;
  fortune: Fortune | null;
};

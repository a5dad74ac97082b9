import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export type ViewRef = RefObject<ViewInstance | null>;

export type ViewCaptureCapability = {
  /** Renders a view to a temporary JPEG of its layout size times the pixel ratio, and resolves to the file URI. */
  captureJpeg: (viewRef: ViewRef) => Promise<string>;
  /** Deletes a file that `captureJpeg` created. */
  deleteCapture: (fileUri: string) => void;
};

const FILE_SCHEME = 'file://';
const JPEG_QUALITY = 0.92;

export const nativeViewCapture: ViewCaptureCapability = {
  async captureJpeg(viewRef) {
    // The default iOS strategy can resolve with a blank image for a view that is larger than the screen.
    const result = await captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY, useRenderInContext: true });
    // iOS resolves to a bare path, Android to a URI.
    return result.startsWith(FILE_SCHEME) ? result : FILE_SCHEME + result;
  },

  deleteCapture(fileUri) {
    // iOS ignores a URI; both platforms accept a bare path.
    releaseCapture(fileUri.replace(FILE_SCHEME, ''));
  },
};

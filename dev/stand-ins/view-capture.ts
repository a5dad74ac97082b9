import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureCapability } from '@/device/view-capture';

/** A browser has no temporary files, so a capture is a data URI and there is nothing to delete. */
export const previewViewCapture: ViewCaptureCapability = {
  captureJpeg: (viewRef) => captureRef(viewRef, { format: 'jpg', quality: 0.85, result: 'data-uri' }),
  deleteCapture: () => undefined,
};

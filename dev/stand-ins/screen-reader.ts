import type { ScreenReaderCapability } from '@/device/screen-reader';

import { previewControls } from '../preview-controls';

/** A browser cannot detect a screen reader, so the control panel says whether one is on. */
export const previewScreenReader: ScreenReaderCapability = {
  watchStatus(listener) {
    listener(previewControls.getState().isScreenReaderEnabled);
    return previewControls.subscribe((controls) => listener(controls.isScreenReaderEnabled));
  },
};

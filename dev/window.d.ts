import type { StoreApi } from 'zustand/vanilla';

import type { PreviewControls } from './preview-controls';

declare global {
  interface Window {
    previewControls: StoreApi<PreviewControls>;
  }
}

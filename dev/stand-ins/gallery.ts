import type { GalleryCapability } from '@/device/gallery';

import { previewControls } from '../preview-controls';
import { createPreviewPermission } from './permission';

const { requestPermission } = createPreviewPermission('gallery');

export const previewGallery: GalleryCapability = {
  requestWritePermission: async () => (await requestPermission()) === 'granted',

  saveImage(fileUri) {
    const { isDiskFull, galleryImages } = previewControls.getState();
    if (isDiskFull) return Promise.reject(new Error('saveImage failed: isDiskFull is true'));

    previewControls.setState({ galleryImages: [...galleryImages, fileUri] });
    return Promise.resolve();
  },
};

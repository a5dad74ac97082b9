import type { GalleryCapability } from '@/device/gallery';

import { previewControls } from '../preview-controls';

export const previewGallery: GalleryCapability = {
  async requestWritePermission() {
    return previewControls.getState().permissions.gallery !== 'denied';
  },

  async saveImage(fileUri) {
    const { isDiskFull, galleryImages } = previewControls.getState();
    if (isDiskFull) {
      throw new Error('Cannot save the image: isDiskFull is true');
    }
    previewControls.setState({ galleryImages: [...galleryImages, fileUri] });
  },
};

import type { Device } from '@/device/device';
import type { ViewRef } from '@/device/view-capture';
import { createSerialQueue } from '@/lib/async-tasks';

export class GalleryPermissionError extends Error {
  constructor() {
    super('The photo library write permission is denied');
  }
}

/** Exports one photo. After a rejection the photo is intact and the method can be called again. */
export type PhotoExporter = {
  /** Adds the composite to the gallery, at most once. Rejects with `GalleryPermissionError` after a denial. */
  savePhoto: (compositeRef: ViewRef) => Promise<void>;
  sharePhoto: (compositeRef: ViewRef) => Promise<void>;
  /** Deletes the photo and its composite, after any export that is in progress. */
  deleteTemporaryFiles: () => Promise<void>;
};

type PhotoExporterDevice = Pick<Device, 'files' | 'gallery' | 'sharing' | 'viewCapture'>;

export function createPhotoExporter(
  { files, gallery, sharing, viewCapture }: PhotoExporterDevice,
  photoUri: string,
): PhotoExporter {
  const enqueueTask = createSerialQueue();
  let compositeUri: string | null = null;
  let isSaved = false;

  async function getCompositeUri(compositeRef: ViewRef): Promise<string> {
    compositeUri ??= await viewCapture.captureJpeg(compositeRef);
    return compositeUri;
  }

  return {
    savePhoto: (compositeRef) =>
      enqueueTask(async () => {
        if (isSaved) return;
        if (!(await gallery.requestWritePermission())) throw new GalleryPermissionError();
        await gallery.saveImage(await getCompositeUri(compositeRef));
        isSaved = true;
      }),

    sharePhoto: (compositeRef) => enqueueTask(async () => sharing.shareImage(await getCompositeUri(compositeRef))),

    deleteTemporaryFiles: () =>
      enqueueTask(() => {
        files.deleteFile(photoUri);
        if (compositeUri !== null) viewCapture.deleteCapture(compositeUri);
        return Promise.resolve();
      }),
  };
}

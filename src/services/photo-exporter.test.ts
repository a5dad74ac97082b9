import { createPhotoExporter } from '@/services/photo-exporter';
import { createFakeDevice } from '@test/fake-device';

const PHOTO_URI = 'file:///cache/photo.jpg';
const compositeRef = { current: null };

function createExporter() {
  const device = createFakeDevice();
  return { device, exporter: createPhotoExporter(device, PHOTO_URI) };
}

describe('createPhotoExporter', () => {
  it('saves one image for two concurrent savePhoto calls', async () => {
    const { device, exporter } = createExporter();

    await Promise.all([exporter.savePhoto(compositeRef), exporter.savePhoto(compositeRef)]);

    expect(device.gallery.savedUris).toHaveLength(1);
  });

  it('captures the composite once for a save and a share', async () => {
    const { device, exporter } = createExporter();

    await Promise.all([exporter.savePhoto(compositeRef), exporter.sharePhoto(compositeRef)]);

    expect(device.viewCapture.captureJpeg).toHaveBeenCalledTimes(1);
  });

  it('saves on retry after saveImage rejects', async () => {
    const { device, exporter } = createExporter();
    device.gallery.saveImage.mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
    await exporter.savePhoto(compositeRef).catch(() => undefined);

    await exporter.savePhoto(compositeRef);

    expect(device.gallery.savedUris).toHaveLength(1);
  });

  it('finishes a save in progress before it deletes the composite', async () => {
    const { device, exporter } = createExporter();

    await Promise.all([exporter.savePhoto(compositeRef), exporter.deleteTemporaryFiles()]);

    expect(device.gallery.savedUris).toHaveLength(1);
    expect(device.viewCapture.temporaryUris.size).toBe(0);
  });
});

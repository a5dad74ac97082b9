import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { images } from '../../src/database/schema.ts';
import { MAX_IMAGE_BYTES } from '../../src/media/process-image.ts';
import { storeImage } from '../../src/media/service.ts';
import { insertSpots } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, sendRequest } = setUpTestApp();

function createImage(width: number, height: number, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function storePhoto(width: number, height: number) {
  return storeImage(database, await createImage(width, height).jpeg().toBuffer(), 'photo');
}

async function getServedMetadata(url: string) {
  const { bytes } = await sendRequest('GET', url);
  return sharp(bytes).metadata();
}

describe('storeImage for a photo', () => {
  it.each(['jpeg', 'webp'] as const)(
    'stores a 400×300 %s with orientation 6 and GPS tags upright and without metadata',
    async (format) => {
      const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 28/1 30/1' } };
      const input = await createImage(400, 300)
        .withMetadata({ orientation: 6 })
        .withExifMerge(exif)
        .toFormat(format)
        .toBuffer();

      const { url } = await storeImage(database, input, 'photo');

      const metadata = await getServedMetadata(url);
      expect(metadata).toMatchObject({ format: 'webp', width: 300, height: 400 });
      expect(metadata.exif).toBeUndefined();
    },
  );

  it('reduces 2400×1200 to 1600 pixels for detail and 480 for lists', async () => {
    const { url } = await storePhoto(2400, 1200);

    expect(await getServedMetadata(url)).toMatchObject({ width: 1600, height: 800 });
    expect(await getServedMetadata(`${url}?size=list`)).toMatchObject({ width: 480, height: 240 });
  });

  it('does not re-encode a small WebP without metadata', async () => {
    const input = await createImage(600, 400).webp({ lossless: true }).toBuffer();

    const { url } = await storeImage(database, input, 'photo');

    expect(await sendRequest('GET', url)).toMatchObject({ bytes: input });
  });

  it('stores the same file once', async () => {
    await storePhoto(40, 30);

    await storePhoto(40, 30);

    expect(await database.$count(images)).toBe(1);
  });

  it.each([
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'), 'unsupported_image'],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'unsupported_image'],
    ['an empty file', Buffer.alloc(0), 'unsupported_image'],
    ['a file above 25 MB', Buffer.alloc(MAX_IMAGE_BYTES + 1), 'image_too_large'],
  ])('rejects %s', async (_, input, code) => {
    await expect(storeImage(database, input, 'photo')).rejects.toMatchObject({ code });
  });

  it('rejects a truncated JPEG', async () => {
    const jpeg = await createImage(800, 600).jpeg().toBuffer();

    const result = storeImage(database, jpeg.subarray(0, jpeg.length / 2), 'photo');

    await expect(result).rejects.toMatchObject({ code: 'unsupported_image' });
  });

  it('rejects a JPEG whose header declares 144 megapixels', async () => {
    const jpeg = await createImage(8, 8).jpeg().toBuffer();
    const dimensionsOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    jpeg.writeUInt16BE(12_000, dimensionsOffset);
    jpeg.writeUInt16BE(12_000, dimensionsOffset + 2);

    const result = storeImage(database, jpeg, 'photo');

    await expect(result).rejects.toMatchObject({ code: 'image_too_many_pixels' });
  });
});

describe('storeImage for a frame', () => {
  it.each([
    { orientation: 'portrait', width: 1536, height: 2048 },
    { orientation: 'landscape', width: 2048, height: 1536 },
  ])(
    'scales a $orientation overlay to a transparent PNG of $width by $height',
    async ({ orientation, width, height }) => {
      const input = await createImage(width / 4, height / 4, 'transparent')
        .png()
        .toBuffer();

      const frame = await storeImage(database, input, 'frame');

      expect(frame.orientation).toBe(orientation);
      expect(await getServedMetadata(frame.url)).toMatchObject({ format: 'png', width, height, hasAlpha: true });
    },
  );

  it.each([
    ['a JPEG', createImage(300, 400).jpeg(), 'frame_not_png'],
    ['a square PNG', createImage(400, 400, 'transparent').png(), 'frame_aspect_ratio'],
    ['an opaque PNG', createImage(300, 400).png(), 'frame_not_transparent'],
    ['a PNG without alpha', createImage(300, 400).removeAlpha().png(), 'frame_not_transparent'],
  ])('rejects %s', async (_, image, code) => {
    await expect(storeImage(database, await image.toBuffer(), 'frame')).rejects.toMatchObject({ code });
  });
});

describe('GET /media/:id', () => {
  it('marks an image as immutable', async () => {
    const { url } = await storePhoto(40, 30);

    const { headers } = await sendRequest('GET', url);

    expect(headers.get('Cache-Control')).toContain('immutable');
  });

  it('responds 404 to an unknown ID', async () => {
    const response = await sendRequest('GET', '/media/unknown');

    expect(response.status).toBe(404);
  });
});

describe('GET /media/:id/link-preview.jpg', () => {
  it('crops a portrait photo to a 1200×630 JPEG', async () => {
    const { url } = await storePhoto(300, 400);

    const metadata = await getServedMetadata(`${url}/link-preview.jpg`);

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  });
});

describe('GET /media-sizes', () => {
  it("lists a shared photo once with its byte counts, and omits a draft's photo", async () => {
    const { url } = await storePhoto(1200, 800);
    const draftPhoto = await storePhoto(40, 30);
    await insertSpots(database, [{ photos: [url] }, { photos: [url] }, { photos: [draftPhoto.url], published: false }]);
    const detailImage = await sendRequest('GET', url);
    const listImage = await sendRequest('GET', `${url}?size=list`);

    const { body } = await sendRequest('GET', '/media-sizes');

    expect(body.items).toEqual([{ url, detailBytes: detailImage.bytes.length, listBytes: listImage.bytes.length }]);
  });
});

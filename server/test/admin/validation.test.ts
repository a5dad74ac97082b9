import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../src/media/process-image.ts';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createCourseFields, createEventFields, createFrameFields, createSpotFields } from '../support/admin-fields.ts';
import { createPortraitOverlay } from '../support/admin-files.ts';
import { createText, insertSpots } from '../support/fixtures.ts';

const { database, sendRequest, sendAdminRequest, uploadFile } = setUpAdminApp();

function createNews(id: string, postedAt: string, text = 'お知らせ') {
  return { id, postedAt, body: createText(text), closure: null };
}

describe('POST /admin/spots', () => {
  it.each([
    ['a blank Japanese name', { name: createText('　', { en: 'Castle' }) }, 'name.ja', 'required'],
    ['swapped coordinates', { lat: 133.0506, lng: 35.4752 }, 'lat', 'swapped'],
    ['coordinates in Tokyo', { lat: 35.68, lng: 139.77 }, 'lat', 'outside the region'],
    ['an empty latitude', { lat: '' }, 'lat', 'number'],
    ['a latitude in words', { lat: 'north' }, 'lat', 'number'],
    ['a javascript: website', { website: 'javascript:alert(1)' }, 'website', 'https://'],
    ['a phone number in words', { phone: '観光課まで' }, 'phone', 'phone number'],
    [
      'a photo that was never uploaded',
      { photos: [`/media/${'0'.repeat(64)}`], photoCredits: [''] },
      'photos',
      'Upload',
    ],
    ['news without text or closure', { news: [createNews('first', '2027-04-01', '')] }, 'news.0.body.ja', 'text'],
    [
      'hours without weekdays',
      { openingHours: [{ weekdays: [], season: null, timeRanges: [{ opensAt: '09:00', closesAt: '17:00' }] }] },
      'openingHours.0.weekdays',
      'day of the week',
    ],
  ])('reports %s at its field', async (_description, overrides, expectedPath, expectedText) => {
    const response = await sendAdminRequest('POST', '/spots', createSpotFields(overrides));

    expect(response.body.fieldErrors).toEqual({ [expectedPath]: expect.stringContaining(expectedText) });
  });

  it('reports field errors in Japanese for Accept-Language ja', async () => {
    const response = await sendAdminRequest('POST', '/spots', createSpotFields({ lat: 133.05, lng: 35.47 }), 'ja');

    expect(response.body.fieldErrors.lat).toContain('緯度と経度が逆');
  });

  it('accepts full-width digits in coordinates and the phone number', async () => {
    const fields = createSpotFields({ lat: '３５．４７５２', lng: '１３３．０５', phone: '０８５２ー２１－４０３０' });

    const response = await sendAdminRequest('POST', '/spots', fields);

    expect(response.body).toMatchObject({ lat: 35.4752, lng: 133.05, phone: '0852-21-4030' });
  });

  it('stores news newest first', async () => {
    const news = [createNews('older', '2027-03-01'), createNews('newer', '2027-04-01')];

    const response = await sendAdminRequest('POST', '/spots', createSpotFields({ news }));

    expect(response.body.news).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
  });

  it('returns 413 for a JSON body above 1 MB', async () => {
    const response = await sendAdminRequest('POST', '/spots', createSpotFields({ nameKana: 'x'.repeat(2 ** 20) }));

    expect(response.status).toBe(413);
  });
});

describe('POST /admin/courses', () => {
  async function createCourse(overrides: object) {
    await insertSpots(database, [
      { id: 'south', lat: 35.47, lng: 133.05 },
      { id: 'north', lat: 35.48, lng: 133.05 },
    ]);
    return (await sendAdminRequest('POST', '/courses', createCourseFields(['south', 'north'], overrides))).body;
  }

  it.each([
    ['1 stop', ['south'], 'at least 2'],
    ['16 stops', Array<string>(16).fill('south'), 'no more than 15'],
    ['an unknown stop', ['south', 'unknown'], 'does not exist'],
  ])('reports %s at stopSpotIds', async (_description, stopSpotIds, expectedText) => {
    const { fieldErrors } = await createCourse({ stopSpotIds });

    expect(fieldErrors.stopSpotIds).toContain(expectedText);
  });

  it('reports a polyline in [latitude, longitude] order as outside the region', async () => {
    const { fieldErrors } = await createCourse({
      polyline: [
        [35.47, 133.05],
        [35.48, 133.05],
      ],
    });

    expect(fieldErrors.polyline).toContain('outside the region');
  });

  it('measures a polyline over 0.02 degrees of latitude as 2.22 km', async () => {
    const course = await createCourse({
      polyline: [
        [133.05, 35.47],
        [133.05, 35.49],
      ],
    });

    expect(course.distanceKm).toBe(2.22);
  });

  it('stores a line through the stops for an empty polyline', async () => {
    const course = await createCourse({ polyline: [] });

    expect(course.polyline).toEqual([
      [133.05, 35.47],
      [133.05, 35.48],
    ]);
  });
});

describe('POST /admin/events', () => {
  it.each([
    ['an end before the start', { startDate: '2027-08-02', endDate: '2027-08-01' }, 'endDate'],
    ['February 30', { startDate: '2027-02-30' }, 'startDate'],
    ['an unknown venue', { venueSpotId: 'unknown' }, 'venueSpotId'],
  ])('reports %s at its field', async (_description, overrides, expectedPath) => {
    const response = await sendAdminRequest('POST', '/events', createEventFields(overrides));

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedPath]);
  });

  it('accepts a one-day event whose end date has full-width digits', async () => {
    const fields = createEventFields({ startDate: '2027-08-01', endDate: '２０２７－０８－０１' });

    const response = await sendAdminRequest('POST', '/events', fields);

    expect(response.body.endDate).toBe('2027-08-01');
  });
});

describe('POST /admin/frames', () => {
  it('asks for an upload when overlayUrl is empty', async () => {
    const response = await sendAdminRequest('POST', '/frames', createFrameFields(''));

    expect(response.body.fieldErrors.overlayUrl).toContain('Upload');
  });

  it('reports the landscape orientation for a portrait overlay', async () => {
    const { url } = (await uploadFile('/frame-overlays', await createPortraitOverlay())).body;

    const response = await sendAdminRequest('POST', '/frames', createFrameFields(url, { orientation: 'landscape' }));

    expect(response.body.fieldErrors.orientation).toContain('does not match');
  });
});

describe('POST /admin/photos', () => {
  it('stores a 400×300 JPEG with orientation 6 and GPS tags as 300×400 without metadata', async () => {
    const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'pink' } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 28/1 30/1' } })
      .jpeg()
      .toBuffer();

    const { url } = (await uploadFile('/photos', jpeg)).body;

    const { width, height, exif } = await sharp((await sendRequest('GET', url)).bytes).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  it('refuses an SVG with a message that names the accepted formats', async () => {
    const response = await uploadFile('/photos', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

    expect(response.body.message).toContain('JPEG, PNG or WebP');
  });

  it('returns 413 with the limit for a file above 25 MB', async () => {
    const response = await uploadFile('/photos', Buffer.alloc(MAX_IMAGE_BYTES + 2 ** 20));

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('25 MB') } });
  });
});

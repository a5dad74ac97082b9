import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpAdminApp } from '../support/admin-app.ts';
import { editCsv, encodeShiftJis, parseCsv } from '../support/admin-files.ts';
import { createText, insertEvent, insertSpot } from '../support/fixtures.ts';

const { database, sendAdminRequest, getAdminBody, uploadFile, editItem } = setUpAdminApp();

const NAME = { ja: '松江城', en: 'Matsue-jō', zh: '松江城（国宝）观光', ko: '마쓰에성' };

beforeEach(async () => {
  await insertSpot(database, {
    id: 'castle',
    name: NAME,
    nameKana: 'マツエじょう',
    aliases: ['千鳥城', 'Plover; Castle'],
    sights: createText('=1+1', { en: 'A "black" keep,\r\nbuilt in 1611 <b>&amp;' }),
    access: createText("'-バスで10分"),
    openingHours: [
      {
        weekdays: [6, 0],
        season: { start: '11-01', end: '03-31' },
        timeRanges: [{ opensAt: '18:00', closesAt: '02:00' }],
      },
    ],
    phone: '+81-852-00-0000',
    news: [
      {
        id: 'notice',
        body: createText('改修します'),
        postedAt: '2027-01-01',
        closure: { reason: 'maintenance', startDate: '2027-02-01', endDate: null },
      },
    ],
  });
  await insertEvent(database, { venueSpotId: 'castle' });
});

function exportCsv(): Promise<string> {
  return getAdminBody('/exports/spots?format=csv');
}

async function importRow(content: string | Uint8Array) {
  return (await uploadFile('/imports/spots', content)).body.rows[0];
}

describe('an unedited export', () => {
  it.each([
    ['spots', 'csv', 'ja'],
    ['spots', 'xlsx', 'ja'],
    ['spots', 'xlsx', 'en'],
    ['events', 'csv', 'en'],
    ['events', 'xlsx', 'ja'],
  ])('of %s as %s in %s imports as unchanged', async (collection, format, language) => {
    const { bytes } = await sendAdminRequest('GET', `/exports/${collection}?format=${format}`, undefined, language);

    const response = await uploadFile(`/imports/${collection}`, bytes);

    expect(response.body.rows).toMatchObject([{ rowStatus: 'unchanged', errors: [] }]);
  });

  it('has an apostrophe before text that starts with = in CSV', async () => {
    const [record] = parseCsv(await exportCsv());

    expect(record?.['Sights (Japanese)']).toBe("'=1+1");
  });

  it('has text that starts with = as a string in XLSX', async () => {
    const { bytes } = await sendAdminRequest('GET', '/exports/spots?format=xlsx');

    const [, row] = await readSheet(bytes);
    expect(row).toContain('=1+1');
  });

  it('has the media type of a workbook in XLSX', async () => {
    const { headers } = await sendAdminRequest('GET', '/exports/spots?format=xlsx');

    expect(headers.get('Content-Type')).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  });

  it('omits retired spots', async () => {
    await insertSpot(database, { retiredAt: new Date() });

    expect(parseCsv(await exportCsv())).toMatchObject([{ id: 'castle' }]);
  });
});

describe('an edited export', () => {
  it('renames and moves the spot that its id names', async () => {
    await importRow(editCsv(await exportCsv(), { 'Name (Japanese)': '国宝松江城', Latitude: 35.49 }));

    expect(await getAdminBody('/spots/castle')).toMatchObject({ name: { ...NAME, ja: '国宝松江城' }, lat: 35.49 });
  });

  it('stores hours, hours note, fee, phone and website', async () => {
    const csv = editCsv(await exportCsv(), {
      'Opening hours': 'Mon-Tue 9:00-17:00',
      'Hours note (English)': 'Last entry 16:30',
      'Fee (Korean)': '800엔',
      Phone: '0852-11-1111',
      Website: 'https://example.test/',
    });

    await importRow(csv);

    expect(await getAdminBody('/spots/castle')).toMatchObject({
      openingHours: [{ weekdays: [1, 2], season: null, timeRanges: [{ opensAt: '09:00', closesAt: '17:00' }] }],
      hoursNote: { en: 'Last entry 16:30' },
      feeText: { ko: '800엔' },
      phone: '0852-11-1111',
      website: 'https://example.test/',
    });
  });

  it('ends one closure and adds another', async () => {
    await importRow(editCsv(await exportCsv(), { Closures: '2027/2/1～2027/2/28 Maintenance\n2027/8/1 Weather' }));

    expect((await getAdminBody('/spots/castle')).news).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ closure: { reason: 'weather', startDate: '2027-08-01', endDate: '2027-08-01' } }),
        expect.objectContaining({ id: 'notice', closure: expect.objectContaining({ endDate: '2027-02-28' }) }),
      ]),
    );
  });

  it('skips a phone number from which Excel dropped the leading zero', async () => {
    const row = await importRow(editCsv(await exportCsv(), { Phone: '852111111' }));

    expect(row).toMatchObject({ rowStatus: 'unchanged', errors: [expect.stringContaining('Phone: "852111111"')] });
  });

  it('is unchanged on a second import', async () => {
    const csv = editCsv(await exportCsv(), { 'Sights (Korean)': '국보' });
    await importRow(csv);

    const row = await importRow(csv);

    expect(row.rowStatus).toBe('unchanged');
  });
});

describe('an export that is older than an edit', () => {
  it('is an error at the cell that would revert the edit', async () => {
    const csv = editCsv(await exportCsv(), { 'Sights (Korean)': '국보' });
    await editItem('/spots/castle', { access: createText('徒歩20分') });

    const row = await importRow(csv);

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringMatching(/Access \(Japanese\): .*revert/)] });
  });

  it('stores its translation and keeps the edit once that cell is cleared', async () => {
    const csv = editCsv(await exportCsv(), { 'Sights (Korean)': '국보', 'Access (Japanese)': '' });
    await editItem('/spots/castle', { access: createText('徒歩20分') });

    await importRow(csv);

    expect(await getAdminBody('/spots/castle')).toMatchObject({ sights: { ko: '국보' }, access: { ja: '徒歩20分' } });
  });

  it('is an update when the edit only unpublished the spot', async () => {
    const csv = editCsv(await exportCsv(), { 'Sights (Korean)': '국보' });
    await editItem('/spots/castle', { published: false });

    const row = await importRow(csv);

    expect(row.rowStatus).toBe('update');
  });
});

describe('an export that Excel saved as Shift_JIS', () => {
  async function importShiftJisCopy() {
    return importRow(encodeShiftJis(editCsv(await exportCsv(), { 'Fee (Japanese)': '800円' })));
  }

  it('keeps the stored translations and applies the Japanese edit', async () => {
    await importShiftJisCopy();

    expect(await getAdminBody('/spots/castle')).toMatchObject({ name: NAME, feeText: { ja: '800円' } });
  });

  it('says why the Korean cell is skipped', async () => {
    const row = await importShiftJisCopy();

    expect(row.errors).toContainEqual(expect.stringMatching(/^F2 Name \(Korean\): .*Shift_JIS/));
  });
});

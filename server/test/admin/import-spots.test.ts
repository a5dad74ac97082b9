import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { spots } from '../../src/database/schema.ts';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createCsv, encodeShiftJis } from '../support/admin-files.ts';
import { createText, insertSpot, insertSpots } from '../support/fixtures.ts';

const { database, getAdminBody, uploadFile, editItem } = setUpAdminApp();

const CASTLE = { 名称: '松江城', 住所: '島根県松江市殿町1-5', 緯度: 35.4752, 経度: 133.0506 };

async function importRows(content: string | Uint8Array, query = '') {
  return (await uploadFile(`/imports/spots?${query}`, content)).body.rows;
}

async function importSpot(content: string | Uint8Array, query = '') {
  const [row] = await importRows(content, query);
  return getAdminBody(`/spots/${String(row.itemId)}`);
}

describe('a file with a valid row, empty coordinates and swapped coordinates', () => {
  const csv = createCsv([
    CASTLE,
    { ...CASTLE, 名称: '武家屋敷', 緯度: '', 経度: '' },
    { ...CASTLE, 名称: '明々庵', 緯度: 133.0506, 経度: 35.4752 },
  ]);

  it('accepts row 2 and names the cell and cause in rows 3 and 4', async () => {
    const rows = await importRows(csv, 'dryRun=true');

    expect(rows).toMatchObject([
      { rowNumber: 2, japaneseName: '松江城', rowStatus: 'create', errors: [] },
      {
        rowNumber: 3,
        rowStatus: 'error',
        errors: [expect.stringMatching(/^C3 緯度: .*empty/), expect.stringMatching(/^D3 経度: .*empty/)],
      },
      { rowNumber: 4, rowStatus: 'error', errors: [expect.stringMatching(/^C4 緯度: .*swapped/)] },
    ]);
  });

  it('stores nothing in a dry run', async () => {
    await importRows(csv, 'dryRun=true');

    expect(await database.$count(spots)).toBe(0);
  });

  it('stores only the valid row, as a draft', async () => {
    await importRows(csv);

    expect(await database.select().from(spots)).toMatchObject([{ lat: 35.4752, city: 'matsue', published: false }]);
  });

  it('changes nothing on a second import', async () => {
    await importRows(csv);
    const expectedRows = await database.select().from(spots);

    await importRows(csv);

    expect(await database.select().from(spots)).toEqual(expectedRows);
  });
});

describe('matching a row without an ID', () => {
  it.each([
    ['the same name 89 m away', { lat: 35.476 }, 'update'],
    ['the same name with a full-width space', { name: createText('松江　城') }, 'update'],
    ['the same name 111 m away', { lat: 35.4762 }, 'create'],
    ['the same name in another city', { city: 'yasugi' }, 'create'],
    ['another name at the same position', { name: createText('興雲閣') }, 'create'],
    ['the same name on a retired spot', { retiredAt: new Date() }, 'error'],
  ] as const)('gives a stored spot with %s (%j) the status %s', async (_description, overrides, expectedStatus) => {
    await insertSpot(database, overrides);

    const [row] = await importRows(createCsv([CASTLE]));

    expect(row.rowStatus).toBe(expectedStatus);
  });

  it('reports a row that matches two spots', async () => {
    await insertSpots(database, [{}, {}]);

    const [row] = await importRows(createCsv([CASTLE]));

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringContaining('matches 2 items')] });
  });

  it('reports the second of two rows for the same spot', async () => {
    const rows = await importRows(createCsv([CASTLE, CASTLE]));

    expect(rows).toMatchObject([{ rowStatus: 'create' }, { errors: [expect.stringContaining('same item as row 2')] }]);
  });
});

describe('updating a spot', () => {
  it('keeps stored text for an empty cell and an absent column', async () => {
    const storedFields = {
      sights: createText('国宝の天守'),
      access: createText('バスで10分'),
      genre: 'nature',
    } as const;
    await insertSpot(database, storedFields);

    const spot = await importSpot(createCsv([{ ...CASTLE, 説明: '' }]));

    expect(spot).toMatchObject({ ...storedFields, addressText: { ja: CASTLE.住所 }, published: true });
  });

  it('previews the stored and imported text of each changed column', async () => {
    await insertSpot(database, { addressText: createText('松江市') });

    const [row] = await importRows(createCsv([CASTLE]), 'dryRun=true');

    expect(row.changes).toEqual([{ title: 'Address (Japanese)', storedText: '松江市', importedText: CASTLE.住所 }]);
  });

  it('reports a row that brings back text which staff replaced after an earlier import', async () => {
    const csv = createCsv([{ ...CASTLE, 説明: '城' }]);
    const { id } = await importSpot(csv);
    await editItem(`/spots/${String(id)}`, { sights: createText('国宝の天守') });

    const [row] = await importRows(csv);

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringMatching(/^E2 説明: .*revert/)] });
  });
});

describe('municipal columns', () => {
  const HOURS = { 利用可能曜日: '土日', 開始時間: '8:30', 終了時間: '17:00' };

  it('reads the older column set', async () => {
    const details = { 名称_カナ: 'マツエジョウ', 名称_英語: 'Matsue Castle', 方書: '城山公園内', '料金(基本)': 1200 };

    const spot = await importSpot(createCsv([{ NO: 1, 市区町村名: '松江市', ...CASTLE, ...details, ...HOURS }]));

    expect(spot).toMatchObject({
      name: { ja: '松江城', en: 'Matsue Castle' },
      nameKana: 'まつえじょう',
      addressText: { ja: '島根県松江市殿町1-5 城山公園内' },
      feeText: { ja: '1,200円' },
      openingHours: [{ weekdays: [0, 6], season: null, timeRanges: [{ opensAt: '08:30', closesAt: '17:00' }] }],
    });
  });

  it('reads the newer column set in Shift_JIS, with its own ID column', async () => {
    const location = {
      所在地_連結表記: '久米町',
      所在地_市区町村: '米子市',
      緯度: '３５．４２５',
      経度: '１３３．３２４',
    };
    const contact = { 連絡先電話番号: '(0859)00-0000', URL: 'https://example.test/' };

    const spot = await importSpot(
      encodeShiftJis(createCsv([{ ID: 'YN0001', 名称: '米子城跡', ...location, ...contact }])),
    );

    expect(spot).toMatchObject({
      name: { ja: '米子城跡' },
      city: 'yonago',
      lat: 35.425,
      phone: '(0859)00-0000',
      website: contact.URL,
    });
  });

  it.each([
    ['no weekdays', { 利用可能曜日: '' }, '8:30～17:00'],
    ['no closing time', { 終了時間: '' }, '土日 8:30～'],
    ['other times in the note', { 利用可能日時特記事項: '冬は9時～16時' }, '土日 8:30～17:00\n冬は9時～16時'],
  ])('keeps hours with %s as a note', async (_description, overrides, expectedNote) => {
    const spot = await importSpot(createCsv([{ ...CASTLE, ...HOURS, ...overrides }]));

    expect(spot).toMatchObject({ openingHours: [], hoursNote: { ja: expectedNote } });
  });

  it('keeps the stored fee and hours note when the file has only a base fee and weekdays', async () => {
    const storedFields = { feeText: createText('大人800円、小人400円'), hoursNote: createText('入場は17時まで') };
    await insertSpot(database, storedFields);

    const spot = await importSpot(createCsv([{ ...CASTLE, '料金(基本)': 800, 利用可能曜日: '土日' }]));

    expect(spot).toMatchObject(storedFields);
  });

  it('reports a row in another prefecture as outside the region', async () => {
    const [row] = await importRows(createCsv([{ 名称: '岡山城', 住所: '岡山市北区', 緯度: 34.665, 経度: 133.936 }]));

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringContaining('outside the region')] });
  });

  it('creates a spot whose URL cell holds other text, and names the skipped cell', async () => {
    const [row] = await importRows(createCsv([{ ...CASTLE, URL: '準備中' }]));

    expect(row).toMatchObject({ rowStatus: 'create', errors: [expect.stringMatching(/^E2 URL: "準備中"/)] });
  });
});

describe('opening hours without weekdays', () => {
  const csv = createCsv([{ ...CASTLE, 営業時間: '9:00～17:00' }]);

  it('become the hours note of a new spot', async () => {
    expect(await importSpot(csv)).toMatchObject({ openingHours: [], hoursNote: { ja: '9:00～17:00' } });
  });

  it('are unchanged on a second import', async () => {
    await importRows(csv);

    expect(await importRows(csv)).toMatchObject([{ rowStatus: 'unchanged', errors: [] }]);
  });

  it('do not replace a stored hours note', async () => {
    await insertSpot(database, { hoursNote: createText('火曜休館') });

    expect((await importSpot(csv)).hoursNote.ja).toBe('火曜休館');
  });
});

describe("the clerk's options", () => {
  it('names the required field for which no column is recognized', async () => {
    const [row] = await importRows('物件,エリア,緯度,経度\n松江城,松江,35.4752,133.0506');

    expect(row.errors).toEqual([expect.stringContaining('Name (Japanese): No column')]);
  });

  it('maps unknown titles with columnKeys', async () => {
    const csv = '番号,物件,どこ,Y,X\n1,松江城,松江,35.4752,133.0506';

    const spot = await importSpot(csv, 'columnKeys=,name.ja,city,lat,lng');

    expect(spot).toMatchObject({ name: { ja: '松江城' }, city: 'matsue', lat: 35.4752, lng: 133.0506 });
  });

  it.each([
    ['', 'food'],
    ['温泉', 'onsen'],
  ])('gives the genre cell "%s" the genre %s for defaultGenre=food', async (text, expectedGenre) => {
    const spot = await importSpot(createCsv([{ ...CASTLE, ジャンル: text }]), 'defaultGenre=food');

    expect(spot.genre).toBe(expectedGenre);
  });
});

describe('damaged input', () => {
  it('reports a row that an unquoted comma made longer than the header', async () => {
    const [row] = await importRows('名称,エリア,緯度,経度,料金\n松江城,松江,35.4752,133.0506,1,200円');

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringContaining('more cells than the header')] });
  });

  it('stores none of 250 rows when the database refuses the last', async () => {
    await database.execute(sql`alter table spots add constraint refuse_last_row check (name->>'ja' <> '249')`);
    onTestFinished(async () => {
      await database.execute(sql`alter table spots drop constraint refuse_last_row`);
    });

    await importRows(createCsv(range(250).map((index) => ({ ...CASTLE, 名称: index }))));

    expect(await database.$count(spots)).toBe(0);
  });
});

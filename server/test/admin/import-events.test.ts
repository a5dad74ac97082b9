import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createCsv } from '../support/admin-files.ts';
import { insertEvent, insertSpot } from '../support/fixtures.ts';

const { database, getAdminBody, uploadFile } = setUpAdminApp();

const FESTIVAL = { イベント名: '水郷祭', 開始日: '2027/8/1', 住所: '島根県松江市袖師町' };

async function importRow(content: string | Uint8Array) {
  return (await uploadFile('/imports/events', content)).body.rows[0];
}

async function importEvent(content: string | Uint8Array) {
  const { itemId } = await importRow(content);
  return getAdminBody(`/events/${String(itemId)}`);
}

describe('dates', () => {
  it('creates a one-day draft for an empty end date', async () => {
    const event = await importEvent(createCsv([{ ...FESTIVAL, 終了日: '' }]));

    expect(event).toMatchObject({ startDate: '2027-08-01', endDate: '2027-08-01', status: 'draft' });
  });

  it('keeps the stored end date when the file has no such column', async () => {
    await insertEvent(database, { endDate: '2027-08-02' });

    const event = await importEvent(createCsv([{ ...FESTIVAL, 説明: '花火' }]));

    expect(event).toMatchObject({ endDate: '2027-08-02', description: { ja: '花火' } });
  });

  it('reads an Excel date and an era date from a workbook with a title row', async () => {
    const workbook = await writeExcelFile([
      ['令和9年度 イベント一覧'],
      [],
      ['市区町村名', 'イベント名', '開始日', '終了日'],
      ['安来市', '月の輪まつり', { value: new Date('2027-08-14'), format: 'm/d' }, '令和9年8月17日'],
    ]).toBuffer();

    const event = await importEvent(workbook);

    expect(event).toMatchObject({ startDate: '2027-08-14', endDate: '2027-08-17' });
  });

  it.each(['8月1日', '未定', ''])('names cell B2 for the start date "%s"', async (text) => {
    const row = await importRow(createCsv([{ ...FESTIVAL, 開始日: text, 終了日: '' }]));

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringMatching(/^B2 開始日: /)] });
  });

  it.each(['未定', '2027/7/31'])('names cell D2 for the end date "%s"', async (text) => {
    const row = await importRow(createCsv([{ ...FESTIVAL, 終了日: text }]));

    expect(row).toMatchObject({ rowStatus: 'error', errors: [expect.stringMatching(/^D2 終了日: /)] });
  });
});

describe('matching', () => {
  it.each([
    ['2027-08-01', 'unchanged'],
    ['2026-08-01', 'create'],
  ])('gives a stored event of the same title that starts on %s the status %s', async (startDate, expectedStatus) => {
    await insertEvent(database, { startDate });

    const row = await importRow(createCsv([FESTIVAL]));

    expect(row.rowStatus).toBe(expectedStatus);
  });
});

describe('municipal columns', () => {
  it('links the venue whose 場所名称 is the name of a spot', async () => {
    await insertSpot(database, { id: 'castle' });

    const event = await importEvent(createCsv([{ ...FESTIVAL, 場所名称: '松江城' }]));

    expect(event.venueSpotId).toBe('castle');
  });

  it('keeps the venue, times, organizer and URL in the source note', async () => {
    const details = {
      場所名称: '湖畔',
      開始時間: '20:00',
      終了時間: '21:00',
      主催者: '実行委員会',
      URL: 'https://example.test/',
    };

    const event = await importEvent(createCsv([{ ...FESTIVAL, ...details }]));

    expect(event.sourceNote.ja).toBe('会場：湖畔\n時間：20:00～21:00\n主催：実行委員会\nhttps://example.test/');
  });

  it('takes the city from the address when the publisher is another city', async () => {
    const event = await importEvent(createCsv([{ ...FESTIVAL, 市区町村名: '出雲市' }]));

    expect(event.city).toBe('matsue');
  });
});

import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { encodeShiftJis } from '../../../test/support/admin-files.ts';
import { readSpreadsheet } from './read-spreadsheet.ts';

async function readRows(content: string | Buffer) {
  const [worksheet] = await readSpreadsheet(Buffer.from(content));
  return worksheet?.rows ?? [];
}

async function readLastCells(content: string | Buffer) {
  return (await readRows(content)).at(-1)?.cells;
}

describe('readSpreadsheet with CSV', () => {
  const CSV = '名称,説明\r\n松江城,①天守～髙台';

  it.each([
    ['UTF-8', Buffer.from(CSV)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CSV}`)],
    ['Shift_JIS', encodeShiftJis(CSV)],
    ['UTF-16 LE', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16()],
  ])('decodes %s', async (_encoding, bytes) => {
    expect(await readRows(bytes)).toMatchObject([{ cells: ['名称', '説明'] }, { cells: ['松江城', '①天守～髙台'] }]);
  });

  it.each([
    ['UTF-8', Buffer.from(`${CSV}\x1B`)],
    ['Shift_JIS', encodeShiftJis(`${CSV}\x01`)],
  ])('refuses %s with a control character, and names that cause', async (_encoding, bytes) => {
    await expect(readRows(bytes)).rejects.toThrow('control characters');
  });

  it.each(['\t', ';'])('splits at %j although the title and the text have commas', async (delimiter) => {
    const csv = `Spots, 2027\n名称${delimiter}説明\n松江城${delimiter}Keep, moat, park`;

    expect(await readLastCells(csv)).toEqual(['松江城', 'Keep, moat, park']);
  });

  it('numbers rows as a spreadsheet does after blank rows and a line break in a cell', async () => {
    const rows = await readRows('名称,説明\n\n松江城,"天守\r\n堀"\n,\n明々庵,茶室\n');

    expect(rows).toMatchObject([{ rowNumber: 1 }, { rowNumber: 3, cells: ['松江城', '天守\n堀'] }, { rowNumber: 5 }]);
  });

  it('composes decomposed kana and keeps a variant kanji', async () => {
    expect(await readLastCells('か\u3099,\uFA19社')).toEqual(['が', '\uFA19社']);
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(readRows('名称,説明\n松江城,"天守\n明々庵,茶室')).rejects.toThrow('in row 2 is never closed');
  });

  it('refuses a row with 201 columns', async () => {
    await expect(readRows(`${','.repeat(200)}text`)).rejects.toThrow('at most 200 columns');
  });
});

describe('readSpreadsheet with XLSX', () => {
  it.each([
    ['a number', { value: 35.4752 }, '35.4752'],
    ['a date', { value: 46_478, format: 'yyyy/m/d' }, '2027-04-01'],
    ['a time', { value: (9 * 60 + 10) / (24 * 60), format: 'h:mm' }, '09:10'],
  ])('reads %s as text', async (_description, cell, expectedText) => {
    const workbook = await writeExcelFile([[cell]]).toBuffer();

    expect(await readLastCells(workbook)).toEqual([expectedText]);
  });

  it.each([
    ['a truncated workbook', Buffer.from('PK\x03\x04truncated')],
    ['an .xls or encrypted workbook', Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(504)}`, 'hex')],
  ])('says how to save %s', async (_description, bytes) => {
    await expect(readRows(bytes)).rejects.toThrow('save it as "Excel Workbook (.xlsx)"');
  });
});

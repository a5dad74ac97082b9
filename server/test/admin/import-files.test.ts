import { range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES } from '../../src/admin/files/limits.ts';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createCsv, createGpx } from '../support/admin-files.ts';
import { insertSpots } from '../support/fixtures.ts';

const { database, sendRequest, uploadFile } = setUpAdminApp();

const PREVIEW_PATH = '/imports/spots?dryRun=true';

function createSpotsCsv(rowCount: number) {
  return createCsv(
    range(rowCount).map((index) => ({ 名称: `施設${index}`, エリア: '松江', 緯度: 35.47, 経度: 133.05 })),
  );
}

async function createWorkbook(worksheetXml: Buffer) {
  const entries = unzipSync(await writeExcelFile([['名称']]).toBuffer());
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': worksheetXml }, { level: 1 });
}

describe('spreadsheet limits', () => {
  it('previews 10,000 rows', async () => {
    const response = await uploadFile(PREVIEW_PATH, createSpotsCsv(10_000));

    expect(response.body.rows).toHaveLength(10_000);
  });

  it.each([10_001, 20_000])('refuses %i rows', async (rowCount) => {
    const response = await uploadFile(PREVIEW_PATH, createSpotsCsv(rowCount));

    expect(response.body).toEqual({ code: 'too_many_rows', message: expect.stringContaining('10,000') });
  });

  it.each([1, BYTES_PER_MEGABYTE])('returns 413 for a file %i bytes above 10 MB', async (excessByteCount) => {
    const response = await uploadFile(PREVIEW_PATH, Buffer.alloc(MAX_IMPORT_BYTES + excessByteCount));

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('10 MB') } });
  });

  it('refuses a small workbook that expands to 101 MB', async () => {
    const workbook = await createWorkbook(Buffer.alloc(101 * BYTES_PER_MEGABYTE, ' '));

    const response = await uploadFile(PREVIEW_PATH, workbook);

    expect(response.body.code).toBe('content_too_large');
  });

  it('refuses a workbook with a value in the last cell, XFD1048576', async () => {
    const xml = '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';

    const response = await uploadFile(PREVIEW_PATH, await createWorkbook(Buffer.from(xml)));

    expect(response.body.code).toBe('content_too_large');
  });

  it('responds to visitors with the unchanged catalog while 3,000 rows are imported', async () => {
    await insertSpots(database, [{}]);
    const progress = { isImporting: true };
    const itemCounts: number[] = [];

    const pendingImport = uploadFile('/imports/spots', createSpotsCsv(3_000)).finally(
      () => (progress.isImporting = false),
    );
    while (progress.isImporting) itemCounts.push((await sendRequest('GET', '/spots')).body.items.length);
    await pendingImport;

    expect(itemCounts.length).toBeGreaterThan(10);
    expect(new Set(itemCounts)).toEqual(new Set([1]));
  });
});

describe('POST /admin/tracks', () => {
  it('suggests the spots beside the line, except retired ones', async () => {
    await insertSpots(database, [{ id: 'castle' }, { retiredAt: new Date() }]);

    const response = await uploadFile(
      '/tracks',
      createGpx([
        [133.0506, 35.47],
        [133.0506, 35.48],
      ]),
    );

    expect(response.body.line.stopSpotIds).toEqual(['castle']);
  });

  it('refuses a spreadsheet with a message that names GPX and KML', async () => {
    const response = await uploadFile('/tracks', createSpotsCsv(1));

    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('GPX or KML') } });
  });
});

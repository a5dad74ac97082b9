import { sumBy } from 'es-toolkit';
import { createContentTooLargeError } from '../files/errors.ts';
import { MAX_COLUMN_COUNT, MAX_WORKSHEET_ROW_COUNT } from '../files/limits.ts';
import { normalizeCellText } from './cell-text.ts';
import { createTooManyColumnsError, createTooManyRowsError } from './errors.ts';
import { readCsv } from './read-csv.ts';
import { readXlsx } from './read-xlsx.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** A workbook stores a repeated string once, so its size does not bound the length of its text. */
const MAX_TOTAL_TEXT_LENGTH = 30_000_000;

/** `rowNumber` is the one-based number that a spreadsheet program shows. */
export type WorksheetRow = { rowNumber: number; cells: string[] };

/** A CSV file is one worksheet without a name. */
export type Worksheet = { name: string; rows: WorksheetRow[] };

function getFilledRows(records: string[][]): WorksheetRow[] {
  const rows: WorksheetRow[] = [];
  for (const [index, record] of records.entries()) {
    const cells = record.map(normalizeCellText);
    if (cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) throw createTooManyColumnsError();
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells: cells.slice(0, MAX_COLUMN_COUNT) });
    if (rows.length > MAX_WORKSHEET_ROW_COUNT) throw createTooManyRowsError();
  }
  return rows;
}

/** Returns the worksheets of a CSV or XLSX file without blank rows. The content decides the format. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<Worksheet[]> {
  const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const worksheets = isWorkbook ? await readXlsx(bytes) : [{ name: '', records: readCsv(bytes) }];
  const allRecords = worksheets.flatMap((worksheet) => worksheet.records);
  const totalTextLength = sumBy(allRecords, (record) => sumBy(record, (text) => text.length));
  if (totalTextLength > MAX_TOTAL_TEXT_LENGTH) throw createContentTooLargeError();
  return worksheets.map(({ name, records }) => ({ name, rows: getFilledRows(records) }));
}

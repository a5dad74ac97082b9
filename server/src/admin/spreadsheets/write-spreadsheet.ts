import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

export type SpreadsheetContent = {
  format: 'csv' | 'xlsx';
  /** `width` is in characters. */
  columns: { title: string; width: number }[];
  rows: string[][];
};

const HEADER_BACKGROUND_COLOR = '#FCE8F0';
/** Excel's Text format, in which it turns no input into a formula, number or date. */
const TEXT_FORMAT = '@';

function writeCsv({ columns, rows }: SpreadsheetContent): Uint8Array {
  const titles = columns.map((column) => column.title);
  // Without the byte order mark, Japanese Excel reads the file as Shift_JIS.
  const options = { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: '\n' };
  return Buffer.from(stringify([titles, ...rows], options));
}

function writeXlsx({ columns, rows }: SpreadsheetContent): Promise<Uint8Array> {
  const header = columns.map(({ title }): Cell => ({
    value: title,
    fontWeight: 'bold',
    backgroundColor: HEADER_BACKGROUND_COLOR,
  }));
  const body = rows.map((row) =>
    row.map((value): Cell => ({ value, type: String, format: TEXT_FORMAT, wrap: true, alignVertical: 'top' })),
  );
  const options = { columns: columns.map(({ width }) => ({ width })), stickyRowsCount: 1 };
  return writeExcelFile([header, ...body], options).toBuffer();
}

export async function writeSpreadsheet(content: SpreadsheetContent): Promise<Uint8Array> {
  return content.format === 'csv' ? writeCsv(content) : await writeXlsx(content);
}

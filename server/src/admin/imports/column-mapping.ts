import { maxBy } from 'es-toolkit';
import { createValidationError } from '../../http/api-error.ts';
import { MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT } from '../files/limits.ts';
import { getColumnLetter, getComparisonKey } from '../spreadsheets/cell-text.ts';
import { createEmptySpreadsheetError, createTooManyRowsError } from '../spreadsheets/errors.ts';
import type { Worksheet, WorksheetRow } from '../spreadsheets/read-spreadsheet.ts';
import type { FileColumn } from './schemas.ts';
import type { Cells, ColumnHeading } from './layout.ts';

/** `worksheetName` is null unless the file has several worksheets. */
export type MappedFile = { worksheetName: string | null; columns: FileColumn[]; dataRows: WorksheetRow[] };

function indexKeysByTitle(headings: ColumnHeading[]): Map<string, string> {
  return new Map(
    headings.flatMap(({ key, title, aliases = [] }) =>
      [key, title.ja, title.en, ...aliases].map((text) => [getComparisonKey(text), key] as const),
    ),
  );
}

/** Returns the key of each title, or '' if it is unknown or an earlier title has the same key. */
function recognizeTitles(titles: string[], keysByTitle: Map<string, string>): string[] {
  const keys = titles.map((title) => keysByTitle.get(getComparisonKey(title)) ?? '');
  return keys.map((key, index) => (keys.indexOf(key) === index ? key : ''));
}

/** Returns the leading row with the most known titles. A single one may be the title of the worksheet, or data. */
function findKnownHeader({ rows }: Worksheet, keysByTitle: Map<string, string>): WorksheetRow | undefined {
  const countKnownTitles = (row: WorksheetRow): number =>
    recognizeTitles(row.cells, keysByTitle).filter(Boolean).length;
  const titledRows = rows.slice(0, MAX_HEADER_ROW_COUNT).filter((row) => countKnownTitles(row) > 1);
  return maxBy(titledRows, countKnownTitles);
}

function findFullestLeadingRow({ rows }: Worksheet): WorksheetRow | undefined {
  return maxBy(rows.slice(0, MAX_HEADER_ROW_COUNT), (row) => row.cells.filter(Boolean).length);
}

function assertColumnKeys(columnKeys: string[], headings: ColumnHeading[]): void {
  const unusedKeys = new Set(headings.map((heading) => heading.key));
  const invalidKey = columnKeys.find((key) => key !== '' && !unusedKeys.delete(key));
  if (invalidKey !== undefined) {
    throw createValidationError({
      columnKeys: `columnKeys must be distinct keys of columnOptions; received ${invalidKey}`,
    });
  }
}

/**
 * Selects the first worksheet with known titles, or else the longest, and gives each of its columns the key from
 * columnKeys or, without those, from its title.
 */
export function mapColumns(worksheets: Worksheet[], headings: ColumnHeading[], columnKeys?: string[]): MappedFile {
  const keysByTitle = indexKeysByTitle(headings);
  const worksheet =
    worksheets.find((candidate) => findKnownHeader(candidate, keysByTitle)) ??
    maxBy(worksheets, ({ rows }) => rows.length);
  const header = worksheet && (findKnownHeader(worksheet, keysByTitle) ?? findFullestLeadingRow(worksheet));
  if (!header || header === worksheet.rows.at(-1)) throw createEmptySpreadsheetError();
  const dataRows = worksheet.rows.filter((row) => row.rowNumber > header.rowNumber);
  if (dataRows.length > MAX_ROW_COUNT) throw createTooManyRowsError();

  const keys = columnKeys ?? recognizeTitles(header.cells, keysByTitle);
  assertColumnKeys(keys, headings);
  const columns = header.cells.map((title, index) => ({
    letter: getColumnLetter(index),
    title,
    sampleText: dataRows.find((row) => row.cells[index])?.cells[index] ?? '',
    key: keys[index] ?? '',
  }));
  return { worksheetName: worksheets.length > 1 ? worksheet.name : null, columns, dataRows };
}

export function getCells(row: WorksheetRow, columns: FileColumn[]): Cells {
  return Object.fromEntries(columns.flatMap(({ key }, index) => (key ? [[key, row.cells[index] ?? '']] : [])));
}

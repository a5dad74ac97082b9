import { maxBy } from 'es-toolkit';
import { createValidationError } from '../../http/api-error.ts';
import { MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT } from '../files/limits.ts';
import { getColumnLetter, getComparisonKey } from '../spreadsheets/cell-text.ts';
import { createEmptySpreadsheetError, createTooManyRowsError } from '../spreadsheets/errors.ts';
import type { SheetRow } from '../spreadsheets/read-spreadsheet.ts';
import type { FileColumn } from './schemas.ts';
import type { Cells, ColumnHeading } from './sheet.ts';

export type MappedFile = { columns: FileColumn[]; dataRows: SheetRow[] };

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

/** The header is the leading row with the most known titles or, failing that, the first with the most filled cells. */
function findHeaderRow(rows: SheetRow[], keysByTitle: Map<string, string>): SheetRow | undefined {
  const leadingRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const countKnownTitles = (row: SheetRow): number => recognizeTitles(row.cells, keysByTitle).filter(Boolean).length;
  const titledRows = leadingRows.filter((row) => countKnownTitles(row) > 1);
  return maxBy(titledRows, countKnownTitles) ?? maxBy(leadingRows, (row) => row.cells.filter(Boolean).length);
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

/** Finds the header among rows and gives each column the key from columnKeys or, without those, from its title. */
export function mapColumns(rows: SheetRow[], headings: ColumnHeading[], columnKeys?: string[]): MappedFile {
  const keysByTitle = indexKeysByTitle(headings);
  const header = findHeaderRow(rows, keysByTitle);
  if (!header || header === rows.at(-1)) throw createEmptySpreadsheetError();
  const dataRows = rows.slice(rows.indexOf(header) + 1);
  if (dataRows.length > MAX_ROW_COUNT) throw createTooManyRowsError();

  const keys = columnKeys ?? recognizeTitles(header.cells, keysByTitle);
  assertColumnKeys(keys, headings);
  const columns = header.cells.map((title, index) => ({
    letter: getColumnLetter(index),
    title,
    sampleText: dataRows.find((row) => row.cells[index])?.cells[index] ?? '',
    key: keys[index] ?? '',
  }));
  return { columns, dataRows };
}

export function getCells(row: SheetRow, columns: FileColumn[]): Cells {
  return Object.fromEntries(columns.flatMap(({ key }, index) => (key ? [[key, row.cells[index] ?? '']] : [])));
}

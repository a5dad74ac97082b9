import type { Message } from '../../http/api-error.ts';
import type { ContentFields, ContentType } from '../content/content-type.ts';
import type { StaffText } from '../staff-language.ts';

/** The texts of one row by column key. An empty cell is ''; a column that the file lacks has no key. */
export type Cells = Partial<Record<string, string>>;

export type ColumnHeading = {
  key: string;
  title: StaffText;
  /** Other titles under which the column is recognized. */
  aliases?: string[];
  /** The width in an exported workbook, in characters. */
  width?: number;
};

/** A column that is exported and imported. Its key is the dotted path of the field that it holds. */
export type Column<Fields = ContentFields> = ColumnHeading & {
  format(fields: Fields): string;
  /** Returns the value of the field, or undefined if text is unreadable. */
  parse(text: string, storedFields?: Fields): unknown;
  /** Tells the clerk how to write an unreadable cell. */
  formatHint?: StaffText;
  /** A fault in a required column makes the row an error. In any other column, only the cell is skipped. */
  isRequired?: boolean;
  /** Returns the fault of a field that gets no value from the file, the stored item or the defaults. */
  describeMissingValue?: (isColumnPresent: boolean) => StaffText;
};

/** Everything in which imports and exports differ between spots and events. */
export type SpreadsheetLayout<Fields extends ContentFields = ContentFields> = {
  contentType: ContentType<Fields>;
  japaneseNameKey: string;
  columns: Column<Fields>[];
  /** Columns of the municipal formats that have no field of their own. */
  sourceColumns: ColumnHeading[];
  /** Derives cells of `columns` from other cells. In place of an empty cell, this must not replace stored text. */
  completeCells(cells: Cells, storedFields?: Fields): Cells;
  /** Returns the fields that a new item has before its cells are applied. */
  createDefaultFields(cells: Cells): Partial<Fields>;
  /** A row without a known ID matches the items that have its key and for which `isMatch` holds. */
  getMatchKey(fields: Fields): string;
  isMatch(first: Fields, second: Fields): boolean;
};

/** A fault of a row, or of its cell in the column `columnKey`. */
export type RowProblem = { columnKey?: string; message: Message };

/** The first columns of an export, which tie each row to a version of its item. */
export const IDENTITY_COLUMNS: ColumnHeading[] = [
  { key: 'id', title: { ja: 'id', en: 'id' } },
  { key: 'revision', title: { ja: 'revision', en: 'revision' } },
];

export function getHeadings(layout: SpreadsheetLayout): ColumnHeading[] {
  return [...layout.columns, ...layout.sourceColumns, ...IDENTITY_COLUMNS];
}

import { sortBy } from 'es-toolkit';

import type { FileColumn, ImportRow } from './imports-api';

export const ROW_FILTERS = ['all', 'create', 'update', 'unchanged', 'error', 'skippedCells'] as const;

export type RowFilter = (typeof ROW_FILTERS)[number];

/** `skippedCells` selects the rows that are imported without some of their cells. */
export function filterRows(rows: ImportRow[], filter: RowFilter): ImportRow[] {
  if (filter === 'all') return rows;
  if (filter === 'skippedCells') return rows.filter((row) => row.rowStatus !== 'error' && row.errors.length > 0);
  return rows.filter((row) => row.rowStatus === filter);
}

/** Puts rows with messages first and unchanged rows last, because most rows of an edited export are unchanged. */
export function sortRows(rows: ImportRow[]): ImportRow[] {
  return sortBy(rows, [(row) => row.errors.length === 0, (row) => row.rowStatus === 'unchanged']);
}

/** Returns the keys of `columns` after giving `key` to `targetColumn`. A column that had that key loses it. */
export function assignColumnKey(columns: FileColumn[], targetColumn: FileColumn, key: string): string[] {
  return columns.map((column) => {
    if (column === targetColumn) return key;
    return column.key === key ? '' : column.key;
  });
}

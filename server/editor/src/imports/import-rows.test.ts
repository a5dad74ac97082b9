import { describe, expect, it } from 'vitest';

import { assignColumnKey, filterRows, sortRows } from './import-rows';
import type { ImportRow } from './imports-api';

function createRow(rowStatus: ImportRow['rowStatus'], errors: string[]): ImportRow {
  return { rowNumber: 2, japaneseName: '松江城', rowStatus, errors, itemId: null, changes: [] };
}

describe('filterRows', () => {
  it('returns only accepted rows that have errors for the filter skippedCells', () => {
    const expectedRow = createRow('update', ['C2: skipped']);
    const rows = [createRow('create', []), expectedRow, createRow('error', ['A4: empty'])];

    expect(filterRows(rows, 'skippedCells')).toEqual([expectedRow]);
  });
});

describe('sortRows', () => {
  it('orders an error before an update before an unchanged row', () => {
    const rows = [createRow('unchanged', []), createRow('update', []), createRow('error', ['A4: empty'])];

    expect(sortRows(rows).map((row) => row.rowStatus)).toEqual(['error', 'update', 'unchanged']);
  });
});

describe('assignColumnKey', () => {
  it('clears the key from the column that had it', () => {
    const targetColumn = { letter: 'C', title: '正式名', sampleText: '', key: '' };
    const columns = [
      { letter: 'A', title: '名称', sampleText: '', key: 'name.ja' },
      { letter: 'B', title: '緯度', sampleText: '', key: 'lat' },
      targetColumn,
    ];

    expect(assignColumnKey(columns, targetColumn, 'name.ja')).toEqual(['', 'lat', 'name.ja']);
  });
});

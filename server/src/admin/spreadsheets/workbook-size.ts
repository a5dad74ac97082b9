import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { createContentTooLargeError } from '../files/errors.ts';
import { BYTES_PER_MEGABYTE, MAX_EXPANDED_WORKBOOK_MEGABYTES, MAX_WORKBOOK_CELL_COUNT } from '../files/limits.ts';
import { getColumnNumber } from './cell-text.ts';

/** The start tag of a cell with content. A cell that has only a style closes itself. */
const FILLED_CELL_PATTERN = /[<:]c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*></g;

/** Returns the number of cells from A1 to the last filled row and column, all of which the reader allocates. */
function getGridCellCount(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetter = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnLetter));
  }
  return rowCount * columnCount;
}

/** Refuses a workbook that would take far more memory than its file size suggests. */
export async function assertWorkbookSize(bytes: Uint8Array): Promise<void> {
  const archive = await yauzl.fromBufferPromise(Buffer.from(bytes));
  let expandedByteCount = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    expandedByteCount += entry.uncompressedSize;
    if (expandedByteCount > MAX_EXPANDED_WORKBOOK_MEGABYTES * BYTES_PER_MEGABYTE) throw createContentTooLargeError();
    // The stream fails as soon as the entry exceeds its declared size.
    const content = await buffer(await archive.openReadStreamPromise(entry));
    cellCount += getGridCellCount(content.toString('latin1'));
    if (cellCount > MAX_WORKBOOK_CELL_COUNT) throw createContentTooLargeError();
  }
}

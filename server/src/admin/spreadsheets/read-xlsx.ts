import { finished } from 'node:stream/promises';
import readExcelFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { ApiError } from '../../http/api-error.ts';
import { createContentTooLargeError } from '../files/errors.ts';
import { BYTES_PER_MEGABYTE, MAX_EXPANDED_WORKBOOK_MEGABYTES } from '../files/limits.ts';
import { createUnreadableSpreadsheetError } from './errors.ts';

const MS_PER_MINUTE = 60_000;
/** Excel stores a time without a date as an instant at its epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

async function assertExpandedSize(bytes: Uint8Array): Promise<void> {
  const archive = await yauzl.fromBufferPromise(Buffer.from(bytes));
  let expandedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    expandedByteCount += entry.uncompressedSize;
    if (expandedByteCount > MAX_EXPANDED_WORKBOOK_MEGABYTES * BYTES_PER_MEGABYTE) throw createContentTooLargeError();
    // The stream fails as soon as the entry exceeds its declared size.
    const stream = await archive.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
}

/** Returns YYYY-MM-DD, or HH:mm for a time without a date. */
function formatDateValue(value: Date): string {
  // A serial number is a binary fraction of a day, so 9:10 can arrive as 9:09:59.999.
  const roundedValue = new Date(Math.round(value.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [date = '', time = ''] = roundedValue.toISOString().split('T');
  return roundedValue.getUTCFullYear() <= LAST_EPOCH_YEAR ? time.slice(0, 'HH:mm'.length) : date;
}

/** Returns the rows of each worksheet as text, blank rows included. */
export async function readXlsx(bytes: Uint8Array): Promise<{ name: string; records: string[][] }[]> {
  try {
    await assertExpandedSize(bytes);
    const worksheets = await readExcelFile(new Blob([Buffer.from(bytes)]));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      records: data.map((row) =>
        row.map((value) => (value instanceof Date ? formatDateValue(value) : String(value ?? ''))),
      ),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableSpreadsheetError();
  }
}

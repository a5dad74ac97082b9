import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../http/api-error.ts';
import { createUnreadableSpreadsheetError } from './errors.ts';
import { assertWorkbookSize } from './workbook-size.ts';

const MS_PER_MINUTE = 60_000;
/** Excel stores a time without a date as an instant at its epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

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
    await assertWorkbookSize(bytes);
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

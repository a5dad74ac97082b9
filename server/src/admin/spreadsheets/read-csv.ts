import { CsvError, parse, type Options } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { countBy, maxBy } from 'es-toolkit';
import { decodeText } from '../files/decode-text.ts';
import { MAX_WORKSHEET_ROW_COUNT } from '../files/limits.ts';
import {
  createBinaryFileError,
  createTooManyRowsError,
  createUnclosedQuoteError,
  createUnreadableSpreadsheetError,
} from './errors.ts';

const TEXT_ENCODINGS = ['ASCII', 'UTF8', 'UTF16', 'SJIS', 'EUCJP'];
const DELIMITERS = [',', '\t', ';'] as const;
const SAMPLE_RECORD_COUNT = 50;
const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/**
 * Returns the number of leading records that delimiter splits into equally many cells; more cells break a tie.
 * csv-parse's `delimiter_auto` is no alternative, because it throws on characters outside ASCII.
 */
function getDelimiterScore(text: string, delimiter: string): number {
  const records = parse(text, { ...CSV_OPTIONS, delimiter, to: SAMPLE_RECORD_COUNT, skip_records_with_error: true });
  const cellCounts = records.map((record) => record.length).filter((cellCount) => cellCount > 1);
  const recordCounts = Object.entries(countBy(cellCounts, (cellCount) => cellCount));
  return Math.max(0, ...recordCounts.map(([cellCount, recordCount]) => recordCount - 1 / Number(cellCount)));
}

/** Stops at the row limit, so that a long file is refused without being parsed to its end. */
function parseRecords(text: string, delimiter: string): string[][] {
  let filledRowCount = 0;
  function countRecord(record: string[]): string[] {
    if (record.some((cell) => cell.trim())) filledRowCount += 1;
    if (filledRowCount > MAX_WORKSHEET_ROW_COUNT) throw createTooManyRowsError();
    return record;
  }

  try {
    return parse(text, { ...CSV_OPTIONS, delimiter, on_record: countRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const isUnclosedQuote = error.code === 'CSV_QUOTE_NOT_CLOSED';
    throw isUnclosedQuote ? createUnclosedQuoteError(Number(error.records) + 1) : createUnreadableSpreadsheetError();
  }
}

/** Returns one record for each row that a spreadsheet program would show, blank rows included. */
export function readCsv(bytes: Uint8Array): string[][] {
  if (bytes.length > 0 && !TEXT_ENCODINGS.includes(String(Encoding.detect(bytes)))) throw createBinaryFileError();
  const text = decodeText(bytes).trimEnd();
  const delimiter = maxBy(DELIMITERS, (candidate) => getDelimiterScore(text, candidate));
  return parseRecords(text, delimiter);
}

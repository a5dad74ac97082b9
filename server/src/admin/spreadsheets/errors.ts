import { ApiError } from '../../http/api-error.ts';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../files/limits.ts';

export function createUnreadableSpreadsheetError(): ApiError {
  return new ApiError(422, 'unreadable_file', {
    ja: 'このファイルは読み込めません。Excelで開き、パスワードなしの「Excel ブック (.xlsx)」または「CSV UTF-8」で保存し直してください。',
    en: 'This file cannot be read. Open it in Excel and save it as "Excel Workbook (.xlsx)" without a password, or as "CSV UTF-8".',
  });
}

export function createBinaryFileError(): ApiError {
  return new ApiError(422, 'unreadable_file', {
    ja: 'このファイルは表ではないか、制御文字を含むため読み込めません。Excelで開き、パスワードなしの「Excel ブック (.xlsx)」で保存し直してください。',
    en: 'This file cannot be read: it is not a table, or it contains control characters. Open it in Excel and save it as "Excel Workbook (.xlsx)" without a password.',
  });
}

export function createUnclosedQuoteError(rowNumber: number): ApiError {
  return new ApiError(422, 'unreadable_file', {
    ja: `${rowNumber}行目の引用符（"）が閉じられていません。修正してから、もう一度お試しください。`,
    en: `A quotation mark (") in row ${rowNumber} is never closed. Correct it and try again.`,
  });
}

export function createEmptySpreadsheetError(): ApiError {
  return new ApiError(422, 'empty_file', {
    ja: 'データの行がありません。見出しの行と、その下にデータの行を入れてください。',
    en: 'The file has no data rows. It needs a header row with data below it.',
  });
}

export function createTooManyRowsError(): ApiError {
  const maxRowCount = MAX_ROW_COUNT.toLocaleString('en');
  return new ApiError(422, 'too_many_rows', {
    ja: `一度に取り込めるのは${maxRowCount}行までです。ファイルを分けてください。`,
    en: `An import can have at most ${maxRowCount} rows. Split the file.`,
  });
}

export function createTooManyColumnsError(): ApiError {
  return new ApiError(422, 'too_many_columns', {
    ja: `取り込めるのは${MAX_COLUMN_COUNT}列までです。不要な列を削除してください。`,
    en: `An import can have at most ${MAX_COLUMN_COUNT} columns. Delete those that you do not need.`,
  });
}

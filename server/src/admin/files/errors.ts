import { ApiError } from '../../http/api-error.ts';
import { MAX_IMPORT_MEGABYTES } from './limits.ts';

export function createFileTooLargeError(): ApiError {
  return new ApiError(413, 'file_too_large', {
    ja: `ファイルが大きすぎます。${MAX_IMPORT_MEGABYTES} MB以下にしてください。`,
    en: `The file is too large. Use one of at most ${MAX_IMPORT_MEGABYTES} MB.`,
  });
}

/** For a file within the size limit whose content needs too much memory or time. */
export function createContentTooLargeError(cause?: unknown): ApiError {
  const message = {
    ja: 'ファイルの中身が大きすぎて処理できません。必要なデータだけを新しいファイルにコピーしてください。',
    en: 'The content of this file is too large to process. Copy only the data that you need into a new file.',
  };
  return new ApiError(422, 'content_too_large', message, { cause });
}

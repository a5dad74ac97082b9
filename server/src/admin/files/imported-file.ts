import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { AppEnv } from '../../http/router.ts';
import { createFileTooLargeError } from './errors.ts';
import { MAX_IMPORT_BYTES, MULTIPART_OVERHEAD_BYTES } from './limits.ts';

/** Refuses an oversized spreadsheet or track before its body is buffered. */
export const limitImportBody: MiddlewareHandler<AppEnv> = bodyLimit({
  maxSize: MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES,
  onError: () => {
    throw createFileTooLargeError();
  },
});

export async function readImportedFile(file: File): Promise<Uint8Array> {
  if (file.size > MAX_IMPORT_BYTES) throw createFileTooLargeError();
  return new Uint8Array(await file.arrayBuffer());
}

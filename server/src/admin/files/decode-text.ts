import { isUtf8 } from 'node:buffer';
import Encoding from 'encoding-japanese';

/** Decodes UTF-8, UTF-16 or Shift_JIS. Unrestricted detection takes a file with one control character for binary. */
export function decodeText(bytes: Uint8Array): string {
  const from = isUtf8(bytes) ? 'UTF8' : Encoding.detect(bytes, 'UTF16') || 'SJIS';
  return Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
}

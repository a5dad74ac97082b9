import Encoding from 'encoding-japanese';

/** Decodes UTF-8, UTF-16 or Shift_JIS. */
export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
}

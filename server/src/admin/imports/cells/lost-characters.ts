import Encoding from 'encoding-japanese';

function isShiftJisText(text: string): boolean {
  const bytes = Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' });
  return Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' }) === text;
}

/**
 * Detects a cell in which Excel, saving as Shift_JIS, wrote `?` for each character outside that encoding: all of
 * Korean, part of Chinese, and letters such as ō. A cell that still has such a character was not saved that way.
 */
export function hasLostCharacters(text: string, storedText: string, columnKey: string): boolean {
  if (!text.includes('?') || !isShiftJisText(text)) return false;
  const isChineseOrKorean = /\.(zh|ko)$/.test(columnKey) && !URL.canParse(text);
  return isChineseOrKorean || text.includes('??') || !isShiftJisText(storedText);
}

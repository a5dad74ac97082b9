const ALPHABET_LENGTH = 26;

/** Returns the spreadsheet name of the column at the zero-based columnIndex: A to Z, then AA. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex >= ALPHABET_LENGTH ? getColumnLetter(Math.floor(columnIndex / ALPHABET_LENGTH) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
}

/** Returns the one-based number of a column: 1 for A, 27 for AA. */
export function getColumnNumber(columnLetter: string): number {
  const digits = columnLetter.split('').map((letter) => letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1);
  return digits.reduce((columnNumber, digit) => columnNumber * ALPHABET_LENGTH + digit, 0);
}

// Applying NFC to the whole text would also replace variant kanji, such as U+FA19 in the names of shrines.
function composeMarks(text: string): string {
  return text.replace(/\P{Mark}\p{Mark}+/gu, (letter) => letter.normalize('NFC'));
}

/**
 * Removes what saving to a spreadsheet file adds to text or drops from it: carriage returns, invisible characters,
 * surrounding spaces, and the apostrophe that keeps a CSV cell from running as a formula.
 */
export function normalizeCellText(text: string): string {
  return composeMarks(text)
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Control}\n\t]|[\u200B\uFEFF]/gu, '')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

/** Returns text in half width and lower case, with `~` for every kind of tilde and `-` for every kind of dash. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('〜', '~')
    .replace(/\p{Dash}|(?<=\d)ー/gu, '-')
    .trim();
}

/** Returns a key under which titles and names are equal when they differ only in width, case, spaces or brackets. */
export function getComparisonKey(text: string): string {
  return foldText(text).replace(/[\s_.・()[\]【】*※:-]/g, '');
}

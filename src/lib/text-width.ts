const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';
const LATIN_CHARACTER_WIDTH_EM = 0.58;

/** React Native measures text only after rendering it, so a layout estimates the width from the characters. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm = [...text].reduce(
    (sum, character) => sum + (character >= FIRST_FULL_WIDTH_CHARACTER ? 1 : LATIN_CHARACTER_WIDTH_EM),
    0,
  );
  return Math.ceil(widthEm * fontSize);
}

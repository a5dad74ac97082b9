export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 40;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trim();
}

/** Returns the address as the server stores it, or null when `input` is not one. Accepts full-width characters. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the digits of a partly typed code, or the code within pasted text. Accepts full-width digits. */
export function parseSignInCode(input: string): string {
  const text = input.normalize('NFKC');
  return COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

import type { Language, LocalizedText } from '../api/api-types';
import { LANGUAGES } from './taxonomy';

export { createEmptyText, getLocalizedText } from '../../../src/common/localized-text';

export function hasText(text: LocalizedText, language: Language): boolean {
  return text[language].trim() !== '';
}

export function isTextEmpty(text: LocalizedText): boolean {
  return !LANGUAGES.some((language) => hasText(text, language));
}

/** An optional field without Japanese text has nothing to translate, so it is never missing. */
export function isTranslationMissing(text: LocalizedText, language: Language): boolean {
  return hasText(text, 'ja') && !hasText(text, language);
}

import type { Language } from './taxonomy.ts';

/** An empty or whitespace-only string is a missing translation. */
export type LocalizedText = Record<Language, string>;

export function createEmptyText(): LocalizedText {
  return { ja: '', en: '', zh: '', ko: '' };
}

/** Returns the first translation that is present among language, English and Japanese; otherwise ''. */
export function getLocalizedText(text: Partial<LocalizedText>, language: Language): string {
  return [text[language], text.en, text.ja].find((translation) => translation?.trim()) ?? '';
}

import type { Language, LocalizedText } from '@/services/api-types';

/** Returns the language in which `text` is displayed: `language`, then English, then Japanese. */
export function resolveTextLanguage(text: LocalizedText, language: Language): Language {
  if (text[language].trim()) return language;
  return text.en.trim() ? 'en' : 'ja';
}

/** Returns `text` in its resolved language. The result is empty only for an optional field that staff left blank. */
export function getLocalizedText(text: LocalizedText, language: Language): string {
  return text[resolveTextLanguage(text, language)].trim();
}

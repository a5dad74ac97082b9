import type { City, Genre, Language } from '@/services/api-types';

export const LANGUAGES: readonly Language[] = ['ja', 'en', 'zh', 'ko'];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English', zh: '简体中文', ko: '한국어' };

/** In display order: west to east along the railway. */
export const CITIES: readonly City[] = ['izumo', 'matsue', 'yasugi', 'yonago', 'sakaiminato'];

export const GENRES: readonly Genre[] = ['sight', 'shrine_temple', 'food', 'shop', 'onsen', 'lodging', 'nature'];

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function getPreferredLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) => LANGUAGES.filter((code) => code === tag.split('-')[0]));
  return supportedLanguages[0] ?? 'en';
}

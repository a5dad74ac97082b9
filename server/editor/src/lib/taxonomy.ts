import type { Language } from '../api/api-types';

export { CITIES, CLOSURE_REASONS, COLLECTIONS, GENRES, LANGUAGES } from '../../../src/common/taxonomy';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English', zh: '简体中文', ko: '한국어' };

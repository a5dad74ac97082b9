import type { LocalizedText } from '../../common/localized-text.ts';
import { LANGUAGES, type City, type Language } from '../../common/taxonomy.ts';
import type { StaffLanguage, StaffText } from '../staff-language.ts';
import { CITY_TERMS, parseCity } from './cells/terms.ts';
import { FORMAT_HINTS, ROW_MESSAGES } from './messages.ts';
import type { Column, ColumnHeading } from './layout.ts';

const LANGUAGE_NAMES: Record<Language, StaffText> = {
  ja: { ja: '日本語', en: 'Japanese' },
  en: { ja: '英語', en: 'English' },
  zh: { ja: '中国語', en: 'Chinese' },
  ko: { ja: '韓国語', en: 'Korean' },
};

export const TEXT_COLUMN_WIDTH = 36;
export const REQUIRED_OPTIONS = { isRequired: true, describeMissingValue: ROW_MESSAGES.missingValue };

/** Returns one column a language. A title without a language means Japanese, and only Japanese can be required. */
export function createTextColumns<Fields>(
  { key, title, aliases = [], isRequired = false }: ColumnHeading & { isRequired?: boolean },
  getText: (fields: Fields) => LocalizedText,
): Column<Fields>[] {
  const baseTitles = [key, title.ja, title.en, ...aliases];
  return LANGUAGES.map((language) => {
    const { ja, en } = LANGUAGE_NAMES[language];
    const suffixes = language === 'ja' ? ['', language, ja, en] : [language, ja, en];
    return {
      key: `${key}.${language}`,
      title: { ja: `${title.ja}（${ja}）`, en: `${title.en} (${en})` },
      aliases: baseTitles.flatMap((baseTitle) => suffixes.map((suffix) => baseTitle + suffix)),
      format: (fields) => getText(fields)[language],
      parse: (text) => text,
      ...(isRequired && language === 'ja' ? REQUIRED_OPTIONS : {}),
      width: TEXT_COLUMN_WIDTH,
    };
  });
}

export function createCityColumn(language: StaffLanguage): Column<{ city: City }> {
  return {
    key: 'city',
    title: { ja: 'エリア', en: 'Area' },
    aliases: ['市', '市名', '市町村', '市町村名', '市区町村', '所在地_市区町村'],
    format: ({ city }) => CITY_TERMS[city][language],
    parse: parseCity,
    formatHint: FORMAT_HINTS.city,
    isRequired: true,
    describeMissingValue: () => ROW_MESSAGES.missingCity,
  };
}

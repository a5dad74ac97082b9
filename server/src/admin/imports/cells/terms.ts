import { minBy } from 'es-toolkit';
import { CITIES, type City, type ClosureReason, type Genre } from '../../../common/taxonomy.ts';
import { getComparisonKey } from '../../spreadsheets/cell-text.ts';
import type { StaffText } from '../../staff-language.ts';

/** The labels that an export writes for each value, and the synonyms that an import also accepts. */
type Terms<Value extends string> = Record<Value, StaffText & { synonyms?: string[] }>;

export const CITY_TERMS: Terms<City> = {
  izumo: { ja: '出雲市', en: 'Izumo', synonyms: ['出雲', 'Izumo City'] },
  matsue: { ja: '松江市', en: 'Matsue', synonyms: ['松江', 'Matsue City'] },
  yasugi: { ja: '安来市', en: 'Yasugi', synonyms: ['安来', 'Yasugi City'] },
  yonago: { ja: '米子市', en: 'Yonago', synonyms: ['米子', 'Yonago City'] },
  sakaiminato: { ja: '境港市', en: 'Sakaiminato', synonyms: ['境港', 'Sakaiminato City'] },
};

export const GENRE_TERMS: Terms<Genre> = {
  sight: { ja: '観光名所', en: 'Sight', synonyms: ['観光', '名所', '観光施設', '史跡', '博物館', '美術館'] },
  shrine_temple: {
    ja: '神社・お寺',
    en: 'Shrine / temple',
    synonyms: ['神社', '寺', '寺院', '寺社', '社寺', '神社仏閣', '神社・寺院', '神社・寺'],
  },
  food: { ja: 'グルメ', en: 'Food', synonyms: ['飲食', '飲食店', '食事', 'レストラン', 'カフェ'] },
  shop: { ja: '買い物', en: 'Shop', synonyms: ['ショップ', 'お買い物', 'ショッピング', '土産', 'お土産', 'Shopping'] },
  onsen: { ja: '温泉', en: 'Onsen', synonyms: ['Hot springs'] },
  lodging: { ja: '宿泊', en: 'Lodging', synonyms: ['宿', '宿泊施設', 'ホテル', '旅館'] },
  nature: { ja: '自然', en: 'Nature', synonyms: ['公園', '景勝地'] },
};

export const CLOSURE_REASON_TERMS: Terms<ClosureReason> = {
  weather: { ja: '悪天候', en: 'Weather', synonyms: ['天候', '荒天', '台風', '大雪'] },
  maintenance: { ja: '点検・工事', en: 'Maintenance', synonyms: ['点検', '工事', '改修', 'メンテナンス'] },
  holiday: { ja: '休業日', en: 'Holiday', synonyms: ['臨時休業', '休業', '休館', '休館日', '休日', '年末年始'] },
};

export const BOOLEAN_TERMS: Terms<'true' | 'false'> = {
  true: { ja: 'はい', en: 'Yes', synonyms: ['○', '〇', '1'] },
  false: { ja: 'いいえ', en: 'No', synonyms: ['×', '0'] },
};

/** Returns a function that finds the value of terms which a text names. */
function createTermParser<Value extends string>(terms: Terms<Value>): (text: string) => Value | undefined {
  const valuesByKey = new Map<string, Value>();
  for (const value in terms) {
    const { ja, en, synonyms = [] } = terms[value];
    for (const label of [value, ja, en, ...synonyms]) valuesByKey.set(getComparisonKey(label), value);
  }
  return (text) => valuesByKey.get(getComparisonKey(text));
}

export const parseGenre = createTermParser(GENRE_TERMS);
export const parseClosureReason = createTermParser(CLOSURE_REASON_TERMS);
const parseBooleanTerm = createTermParser(BOOLEAN_TERMS);
const parseCityTerm = createTermParser(CITY_TERMS);

export function parseBoolean(text: string): boolean | undefined {
  const term = parseBooleanTerm(text);
  return term && term === 'true';
}

/** Accepts the name of a city, or an address, in which the first city counts. */
export function parseCity(text: string): City | undefined {
  const namedCities = CITIES.filter((city) => text.includes(CITY_TERMS[city].ja));
  return minBy(namedCities, (city) => text.indexOf(CITY_TERMS[city].ja)) ?? parseCityTerm(text);
}

import type { Closure, OpeningRule, SpotNews } from '@/services/api-types';

import { createSpot, createText } from './fixtures';

export function createClosureNews(closure: Partial<Closure> = {}): SpotNews {
  return {
    id: crypto.randomUUID(),
    spotId: 'matsue-castle',
    body: createText(),
    postedAt: '2020-01-01',
    closure: { reason: 'weather', startDate: '2020-01-01', endDate: null, ...closure },
  };
}

/** Every day of the year, unless overridden. */
export function createOpeningRule(
  opensAt: string,
  closesAt: string,
  overrides: Partial<OpeningRule> = {},
): OpeningRule {
  return { weekdays: [0, 1, 2, 3, 4, 5, 6], season: null, timeRanges: [{ opensAt, closesAt }], ...overrides };
}

// From Izumoshi Station the order by distance is SOBA_SHOP, SHRINE, CASTLE, MUSEUM.
export const SHRINE = createSpot({ likeCount: 30 });
export const SOBA_SHOP = createSpot({
  id: 'soba-shop',
  name: createText({ ja: 'そば処', en: 'Soba Shop' }),
  genre: 'food',
  lat: 35.365,
  lng: 132.757,
});
export const CASTLE = createSpot({
  id: 'matsue-castle',
  name: createText({ ja: '松江城', en: 'Matsue Castle', ko: '마쓰에성' }),
  nameKana: 'まつえじょう',
  addressText: createText({ ja: '島根県松江市殿町', en: 'Tonomachi, Matsue' }),
  sights: createText({ ja: '国宝の天守です。', en: 'An original castle keep.' }),
  genre: 'sight',
  city: 'matsue',
  lat: 35.47514,
  lng: 133.05076,
  likeCount: 20,
});
export const MUSEUM = createSpot({
  id: 'adachi-museum',
  name: createText({ ja: '足立美術館', en: 'Adachi Museum' }),
  genre: 'sight',
  city: 'yasugi',
  lat: 35.38,
  lng: 133.194,
  likeCount: 40,
});

export const SPOTS = [CASTLE, MUSEUM, SHRINE, SOBA_SHOP];

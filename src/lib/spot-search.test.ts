import { createSearchIndex, searchSpots } from '@/lib/spot-search';
import type { Language } from '@/services/api-types';
import { createSpot, createText } from '@test/fixtures';

const INDEX = createSearchIndex([
  createSpot({
    id: 'taisha',
    name: createText({ ja: '出雲大社', en: 'Izumo Taisha', ko: '이즈모 타이샤' }),
    nameKana: 'いずもたいしゃ',
    aliases: ['Izumo Ōyashiro', 'Grand Shrine'],
  }),
  createSpot({ id: 'adachi', name: createText({ ja: '足立美術館', en: 'Adachi Museum of Art', ko: '아다치 미술관' }) }),
  createSpot({ id: 'tamatsukuri', name: createText({ ja: '玉造温泉' }) }),
  createSpot({ id: 'yuushien', name: createText({ ja: '由志園', en: 'Yūshien Garden' }) }),
  createSpot({ id: 'yomegashima', name: createText({ ja: '嫁ヶ島' }) }),
  createSpot({ id: 'miho', name: createText({ ja: '美保神社', en: 'Miho Shrine' }) }),
]);

function searchIds(query: string, language: Language = 'ko') {
  return searchSpots(INDEX, query, language).map((spot) => spot.id);
}

describe('searchSpots', () => {
  it.each([
    ['美術館', 'adachi'],
    ['美术馆', 'adachi'],
    ['art adachi', 'adachi'],
    ['미술고', 'adachi'],
    ['izumotaisha', 'taisha'],
    ['IZUMO-TAISHA', 'taisha'],
    ['ＩＺＵＭＯ', 'taisha'],
    ['izumo oyashiro', 'taisha'],
    ['izumoooyashiro', 'taisha'],
    ['ouyashiro', 'taisha'],
    ['イズモ', 'taisha'],
    ['ｲｽﾞﾓﾀｲｼｬ', 'taisha'],
    ['大社\u3000出云', 'taisha'],
    ['이즘', 'taisha'],
    ['이ㅈ', 'taisha'],
    ['玉造溫泉', 'tamatsukuri'],
    ['yuushien', 'yuushien'],
    ['嫁ケ島', 'yomegashima'],
  ])('matches %s to %s', (query, expectedSpotId) => {
    expect(searchIds(query)).toEqual([expectedSpotId]);
  });

  it.each(['いすも', 'izumo museum', 'castle'])('matches nothing to %s', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('ranks a match in the displayed name before a match in an alias', () => {
    expect(searchIds('shrine', 'en')).toEqual(['miho', 'taisha']);
  });

  it('keeps the order of the index among equal matches', () => {
    expect(searchIds('社', 'ja')).toEqual(['taisha', 'miho']);
  });

  it('returns every spot for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(INDEX.length);
  });
});

import { describe, expect, it } from 'vitest';
import { parseClosures, replaceClosures } from './closures-cell.ts';

const TODAY = '2027-07-31';
const TYPHOON = { reason: 'weather', startDate: '2027-08-01', endDate: null } as const;
const REPAIRS = { reason: 'maintenance', startDate: '2027-09-01', endDate: null } as const;

function createNews(text: string) {
  return { id: 'notice', body: { ja: text, en: '', zh: '', ko: '' }, postedAt: '2027-07-01', closure: TYPHOON };
}

describe('parseClosures', () => {
  it.each([
    ['2027-08-01～2027-08-03 悪天候', '2027-08-03'],
    ['令和9年8月1日 〜 令和9年8月3日　台風', '2027-08-03'],
    ['2027/8/1～ Weather', null],
    ['2027/8/1 悪天候', '2027-08-01'],
  ])('reads %s with the end date %s', (text, endDate) => {
    expect(parseClosures(text)).toEqual([{ ...TYPHOON, endDate }]);
  });

  it.each(['2027/8/1', '8/1 悪天候', '2027/8/1～未定 悪天候', '2027/8/3～2027/8/1 悪天候', '2027/8/1 都合'])(
    'returns undefined for %s',
    (text) => {
      expect(parseClosures(text)).toBeUndefined();
    },
  );
});

describe('replaceClosures', () => {
  it('removes an unlisted closure that has no text', () => {
    expect(replaceClosures([createNews('')], [REPAIRS], TODAY)).toMatchObject([{ closure: REPAIRS, postedAt: TODAY }]);
  });

  it('keeps the text of an unlisted closure as plain news', () => {
    const news = createNews('台風のお知らせ');

    expect(replaceClosures([news], [REPAIRS], TODAY)).toContainEqual({ ...news, closure: null });
  });
});

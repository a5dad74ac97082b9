import { sortByLikeCount } from '@/lib/like-ranking';
import { createText } from '@test/fixtures';

function sortNames(likeCountsByName: Record<string, number>) {
  return sortByLikeCount(Object.entries(likeCountsByName), {
    language: 'en',
    getLikeCount: ([, likeCount]) => likeCount,
    getName: ([name]) => createText({ en: name }),
  }).map(([name]) => name);
}

describe('sortByLikeCount', () => {
  it('sorts by count, descending', () => {
    expect(sortNames({ Adachi: 2, Yuushien: 10 })).toEqual(['Yuushien', 'Adachi']);
  });

  it('sorts equal counts by name, with Ō beside O', () => {
    expect(sortNames({ Sada: 1, Ōgamiyama: 1, Miho: 1 })).toEqual(['Miho', 'Ōgamiyama', 'Sada']);
  });
});

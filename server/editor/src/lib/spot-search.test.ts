import { describe, expect, it } from 'vitest';

import { isSpotMatch } from './spot-search';

const CASTLE = { name: { ja: '松江城', en: 'Matsue Castle', zh: '', ko: '마쓰에성' }, nameKana: 'まつえじょう' };

describe('isSpotMatch', () => {
  it.each(['', '江城', 'まつえ', 'ＭＡＴＳＵＥ', 'matsuecastle', '마쓰에'])('matches Matsue Castle for %j', (query) => {
    expect(isSpotMatch(CASTLE, query)).toBe(true);
  });

  it('does not match Matsue Castle for 出雲', () => {
    expect(isSpotMatch(CASTLE, '出雲')).toBe(false);
  });
});

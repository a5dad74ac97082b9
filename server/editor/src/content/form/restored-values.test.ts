import { describe, expect, it } from 'vitest';

import type { NewsFields } from '../../api/api-types';
import { createClosure } from '../../lib/closures';
import { createEmptyText } from '../../lib/localized-text';
import { getRestoredValues } from './restored-values';

const CLOSURE = createClosure('2027-09-01');
const PLAIN_NEWS = { id: 'festival', postedAt: '2027-08-01', body: createEmptyText(), closure: null };
const CLOSURE_NEWS = { ...PLAIN_NEWS, id: 'typhoon', closure: CLOSURE };

function getRestoredNews(versionNews: NewsFields[], currentNews: NewsFields[]) {
  return getRestoredValues({ news: versionNews, published: true }, { news: currentNews, published: true }).news;
}

describe('getRestoredValues', () => {
  it('keeps a published item published when the version is a draft', () => {
    const values = getRestoredValues({ durationMin: 30, published: false }, { durationMin: 60, published: true });

    expect(values).toEqual({ durationMin: 30, published: true });
  });

  it('restores a removed news item', () => {
    expect(getRestoredNews([PLAIN_NEWS], [])).toEqual([PLAIN_NEWS]);
  });

  it('keeps a closure that was announced after the version', () => {
    expect(getRestoredNews([], [CLOSURE_NEWS])).toEqual([CLOSURE_NEWS]);
  });

  it('keeps the end date of a closure that is open-ended in the version', () => {
    const openEndedNews = { ...CLOSURE_NEWS, closure: { ...CLOSURE, endDate: null } };

    expect(getRestoredNews([openEndedNews], [CLOSURE_NEWS])).toEqual([CLOSURE_NEWS]);
  });

  it('omits a closure that was withdrawn after the version', () => {
    expect(getRestoredNews([CLOSURE_NEWS], [])).toEqual([]);
  });
});

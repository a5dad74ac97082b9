import { describe, expect, it } from 'vitest';

import { getAttentionItems } from './attention-items';

const NO_WARNINGS = { missing_translation: 0, missing_photo: 0, unpublished_spot: 0 };
const COUNTS = { totalCount: 5, publishedCount: 5, draftCount: 0, retiredCount: 1, warningCounts: NO_WARNINGS };
const DASHBOARD = { spots: COUNTS, courses: COUNTS, events: COUNTS, frames: COUNTS };

describe('getAttentionItems', () => {
  it('returns nothing without drafts or warnings', () => {
    expect(getAttentionItems(DASHBOARD)).toEqual([]);
  });

  it('lists courses with an unpublished spot before draft spots', () => {
    const spots = { ...COUNTS, draftCount: 3 };
    const courses = { ...COUNTS, warningCounts: { ...NO_WARNINGS, unpublished_spot: 1 } };

    const items = getAttentionItems({ ...DASHBOARD, spots, courses });

    expect(items).toMatchObject([
      { count: 1, listPath: '/courses?warning=unpublished_spot' },
      { count: 3, listPath: '/spots?status=draft' },
    ]);
  });
});

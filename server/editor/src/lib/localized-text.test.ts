import { describe, expect, it } from 'vitest';

import { createEmptyText, isTranslationMissing } from './localized-text';

describe('isTranslationMissing', () => {
  it('returns true for whitespace beside Japanese text', () => {
    expect(isTranslationMissing({ ...createEmptyText(), ja: '松江城', ko: ' ' }, 'ko')).toBe(true);
  });

  it('returns false for a field without Japanese text', () => {
    expect(isTranslationMissing(createEmptyText(), 'ko')).toBe(false);
  });
});

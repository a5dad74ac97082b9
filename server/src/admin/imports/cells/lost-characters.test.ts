import { describe, expect, it } from 'vitest';
import { hasLostCharacters } from './lost-characters.ts';

describe('hasLostCharacters', () => {
  it.each([
    ['????', '마쓰에성', 'name.ko'],
    ['JR ?? 10?', '', 'access.ko'],
    ['出?大社', '', 'name.zh'],
    ['?yashiro', 'Ōyashiro', 'aliases'],
    ['???', '松江城', 'name.ja'],
  ])('returns true for "%s" over "%s" in %s', (text, storedText, columnKey) => {
    expect(hasLostCharacters(text, storedText, columnKey)).toBe(true);
  });

  it.each([
    ['가 볼까요?', '마쓰에성', 'sights.ko'],
    ['Fancy some tea?', 'A tea house', 'sights.en'],
    ['https://example.test/?lang=ko', '', 'sourceNote.ko'],
  ])('returns false for "%s" over "%s" in %s', (text, storedText, columnKey) => {
    expect(hasLostCharacters(text, storedText, columnKey)).toBe(false);
  });
});

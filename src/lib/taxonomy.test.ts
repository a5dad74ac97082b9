import { getPreferredLanguage } from '@/lib/taxonomy';

describe('getPreferredLanguage', () => {
  it.each([
    [['ko-KR', 'en-US'], 'ko'],
    [['zh-Hant-TW'], 'zh'],
    [['fr-FR', 'ja-JP'], 'ja'],
    [['kok-IN'], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (languageTags, expectedLanguage) => {
    expect(getPreferredLanguage(languageTags)).toBe(expectedLanguage);
  });
});

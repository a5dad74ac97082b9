import { nativeLocale } from '@/device/locale';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ko-KR' }, { languageTag: 'en-US' }] }));

describe('nativeLocale.getLanguageTags', () => {
  it("returns the tags in the user's order", () => {
    expect(nativeLocale.getLanguageTags()).toEqual(['ko-KR', 'en-US']);
  });
});

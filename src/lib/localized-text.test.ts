import { getLocalizedText } from '@/lib/localized-text';
import { createText } from '@test/fixtures';

describe('getLocalizedText', () => {
  it('returns the chosen language when it is present', () => {
    expect(getLocalizedText(createText({ ja: '城', en: 'Castle', ko: '성' }), 'ko')).toBe('성');
  });

  it('falls back to English when the chosen language is missing', () => {
    expect(getLocalizedText(createText({ ja: '城', en: 'Castle' }), 'ko')).toBe('Castle');
  });

  it('falls back to Japanese when English is missing too', () => {
    expect(getLocalizedText(createText({ ja: '城', zh: '城堡' }), 'ko')).toBe('城');
  });

  it('treats whitespace as missing', () => {
    expect(getLocalizedText(createText({ ja: '城', en: 'Castle', ko: ' \u3000\n' }), 'ko')).toBe('Castle');
  });
});

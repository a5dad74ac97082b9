import { createInstance, type i18n } from 'i18next';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { ko } from '@/i18n/ko';
import { zh } from '@/i18n/zh';
import type { Language } from '@/services/api-types';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, init completes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: ['en', 'ja'],
    resources: { ja: { translation: ja }, en: { translation: en }, zh: { translation: zh }, ko: { translation: ko } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

const STORAGE_KEY = 'kumoji-editor-language';

function getInitialLanguage(): string {
  return localStorage.getItem(STORAGE_KEY) ?? (navigator.language.startsWith('ja') ? 'ja' : 'en');
}

export async function initializeI18n(): Promise<void> {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
    localStorage.setItem(STORAGE_KEY, language);
  });
  await i18next.use(initReactI18next).init({
    lng: getInitialLanguage(),
    fallbackLng: 'ja',
    resources: { en: { translation: en }, ja: { translation: ja } },
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
}

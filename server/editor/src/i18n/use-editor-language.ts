import { useTranslation } from 'react-i18next';

export const EDITOR_LANGUAGES = ['ja', 'en'] as const;

export function useEditorLanguage(): (typeof EDITOR_LANGUAGES)[number] {
  return useTranslation().i18n.language === 'en' ? 'en' : 'ja';
}

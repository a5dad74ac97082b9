import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITOR_LANGUAGES, useEditorLanguage } from '../i18n/use-editor-language';
import { LANGUAGE_NAMES } from '../lib/taxonomy';

export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <SegmentedControl
      aria-label={t('navigation.language')}
      size="xs"
      data={EDITOR_LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
      value={useEditorLanguage()}
      onChange={(language) => void i18n.changeLanguage(language)}
    />
  );
}

import { SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../api/api-types';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { LANGUAGE_NAMES, LANGUAGES } from '../lib/taxonomy';
import classes from './phone.module.css';

/** A language switch above a phone-shaped frame. */
export function PhonePreview({ children }: { children: (language: Language) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState<Language>(useEditorLanguage());

  return (
    <>
      <SegmentedControl
        aria-label={t('preview.language')}
        size="xs"
        flex="none"
        data={LANGUAGES.map((value) => ({ value, label: <span lang={value}>{LANGUAGE_NAMES[value]}</span> }))}
        value={language}
        onChange={setLanguage}
      />
      <div className={classes.phone}>
        <section className={classes.screen} aria-label={t('preview.title')} lang={language} tabIndex={0}>
          {children(language)}
        </section>
      </div>
    </>
  );
}

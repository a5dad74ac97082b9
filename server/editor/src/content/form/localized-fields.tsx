import { Badge, Group, Text, Textarea } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, LocalizedText } from '../../api/api-types';
import { hasText, isTranslationMissing } from '../../lib/localized-text';
import { LANGUAGE_NAMES, LANGUAGES } from '../../lib/taxonomy';
import { getColor } from '../../theme';
import { WrappingInput } from '../../ui/wrapping-input';
import type { FormInputs } from '../content-definition';
import classes from './localized-fields.module.css';
import { useTextInputProps } from './use-text-input-props';

type LocalizedRow = {
  /** The form path of a `LocalizedText`. */
  path: string;
  label: string;
  text: LocalizedText;
  isRequired?: boolean;
  /** Makes the row multi-line. */
  minRows?: number;
};

/** A grid with a row for each field and a column for each language. */
export function LocalizedFields({ form, rows }: { form: FormInputs; rows: LocalizedRow[] }): ReactNode {
  return (
    <div className={classes.container}>
      <div className={classes.header}>
        <div className={classes.row}>
          <span />
          {LANGUAGES.map((language) => (
            <LanguageHeading key={language} language={language} texts={rows.map((row) => row.text)} />
          ))}
        </div>
      </div>
      {rows.map((row) => (
        <div key={row.path} className={classes.row}>
          <div className={classes.rowLabel}>
            {row.label}
            {row.isRequired && <span style={{ color: getColor('danger') }}> *</span>}
          </div>
          {LANGUAGES.map((language) => (
            <LocalizedInput key={language} form={form} row={row} language={language} />
          ))}
        </div>
      ))}
    </div>
  );
}

function LanguageHeading({ language, texts }: { language: Language; texts: LocalizedText[] }): ReactNode {
  const { t } = useTranslation();
  const missingCount = texts.filter((text) => isTranslationMissing(text, language)).length;
  const isComplete = missingCount === 0 && texts.some((text) => hasText(text, language));

  return (
    <Group gap={6} wrap="nowrap" h={22}>
      <Text size="sm" fw={700} lang={language}>
        {LANGUAGE_NAMES[language]}
      </Text>
      {isComplete && (
        <CircleCheck role="img" aria-label={t('translation.complete')} size={15} color={getColor('success')} />
      )}
      {missingCount > 0 && <Badge color="yellow">{t('translation.missingCount', { count: missingCount })}</Badge>}
    </Group>
  );
}

function LocalizedInput({
  form,
  row,
  language,
}: {
  form: FormInputs;
  row: LocalizedRow;
  language: Language;
}): ReactNode {
  const { t } = useTranslation();
  const isMissing = isTranslationMissing(row.text, language);
  const fallbackHint = t(hasText(row.text, 'en') ? 'translation.fallbackEnglish' : 'translation.fallbackJapanese');
  const inputProps = {
    ...useTextInputProps(form, `${row.path}.${language}`),
    lang: language,
    label: LANGUAGE_NAMES[language],
    'aria-label': `${row.label} (${LANGUAGE_NAMES[language]})`,
    'aria-required': row.isRequired && language === 'ja',
    'data-missing': isMissing || undefined,
    placeholder: isMissing ? fallbackHint : undefined,
    classNames: {
      root: classes.cell,
      label: classes.languageLabel,
      wrapper: classes.inputWrapper,
      input: classes.input,
    },
  };

  return row.minRows ? <Textarea autosize minRows={row.minRows} {...inputProps} /> : <WrappingInput {...inputProps} />;
}

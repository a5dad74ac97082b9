import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList } from '@/components/ui/radio-list';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/taxonomy';
import type { Language } from '@/services/api-types';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }));

type LanguageListProps = { value: Language; onChange: (language: Language) => void };

export function LanguageList({ value, onChange }: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioList label={t('common.chooseLanguage', { lng: value })} options={OPTIONS} value={value} onChange={onChange} />
  );
}

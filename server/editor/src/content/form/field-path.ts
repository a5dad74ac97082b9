import type { TFunction } from 'i18next';

import type { Language } from '../../api/api-types';
import { content } from '../../i18n/en/content';
import { LANGUAGE_NAMES, LANGUAGES } from '../../lib/taxonomy';
import type { ContentValues } from '../content-values';

type FieldPath = { field: keyof ContentValues | undefined; language: Language | undefined };

function isFieldName(name: string): name is keyof ContentValues {
  return name in content.fields;
}

/** Returns the top-level field of a dotted path such as "news.0.body.ja", and the language at its end, if any. */
export function parseFieldPath(path: string): FieldPath {
  const [name = '', ...segments] = path.split('.');
  return {
    field: isFieldName(name) ? name : undefined,
    language: LANGUAGES.find((language) => language === segments.at(-1)),
  };
}

export function getFieldLabel(path: string, t: TFunction): string {
  const { field, language } = parseFieldPath(path);
  const label = field ? t(`fields.${field}`) : t('form.otherField');
  return language ? `${label} (${LANGUAGE_NAMES[language]})` : label;
}

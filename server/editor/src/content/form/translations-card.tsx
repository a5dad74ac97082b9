import { Group, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTranslationMissing } from '../../lib/localized-text';
import { LANGUAGES } from '../../lib/taxonomy';
import { SectionCard } from '../../ui/section-card';
import { LocalizedFields } from './localized-fields';

/** The card that holds an item's main text in the four languages. */
export function TranslationsCard(props: ComponentProps<typeof LocalizedFields>): ReactNode {
  const { t } = useTranslation();
  const hasMissingTranslation = props.rows.some(({ text }) =>
    LANGUAGES.some((language) => isTranslationMissing(text, language)),
  );
  const notice = (
    <Group gap={6} c={hasMissingTranslation ? 'yellow' : 'dimmed'} wrap="nowrap">
      {hasMissingTranslation && <TriangleAlert size={14} />}
      <Text size="xs">{t(hasMissingTranslation ? 'translation.fallbackNotice' : 'translation.optionalNotice')}</Text>
    </Group>
  );

  return (
    <SectionCard title={t('translation.title')} action={notice}>
      <LocalizedFields {...props} />
    </SectionCard>
  );
}

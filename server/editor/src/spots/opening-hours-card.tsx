import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { clearNestedErrors, FieldError } from '../content/form/nested-errors';
import { createOpeningRule } from '../lib/opening-hours';
import { AddButton } from '../ui/add-button';
import { SectionCard } from '../ui/section-card';
import { OpeningRuleFields } from './opening-rule-fields';

export function OpeningHoursCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const rules = form.values.openingHours;
  const addRule = (): void => form.insertListItem('openingHours', createOpeningRule(rules));

  return (
    <SectionCard title={t('fields.openingHours')} action={<AddButton label={t('hours.addRule')} onClick={addRule} />}>
      <Stack gap="xs" data-path="openingHours">
        {rules.map((rule, index) => (
          <OpeningRuleFields
            key={index}
            name={t('hours.rule', { position: index + 1 })}
            rule={rule}
            error={<FieldError errors={form.errors} path={`openingHours.${index}`} />}
            onChange={(nextRule) => {
              form.replaceListItem('openingHours', index, nextRule);
              clearNestedErrors(form, `openingHours.${index}`);
            }}
            onRemove={() => form.removeListItem('openingHours', index)}
          />
        ))}
        <Text size={rules.length === 0 ? 'sm' : 'xs'} c="dimmed">
          {t(rules.length === 0 ? 'hours.empty' : 'hours.hint')}
        </Text>
      </Stack>
    </SectionCard>
  );
}

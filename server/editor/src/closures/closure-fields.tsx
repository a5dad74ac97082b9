import { Group, Radio, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormInputs } from '../content/content-definition';
import { CLOSURE_REASONS } from '../lib/taxonomy';
import { DateField } from '../ui/date-field';

/** The reason and dates of the `Closure` at `path`. */
export function ClosureFields({ form, path }: { form: FormInputs; path: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <Radio.Group
        label={t('closures.reason')}
        description={t('closures.reasonHint')}
        {...form.getInputProps(`${path}.reason`)}
      >
        <Group gap="lg" my={8}>
          {CLOSURE_REASONS.map((reason) => (
            <Radio key={reason} value={reason} label={t(`closureReasons.${reason}`)} />
          ))}
        </Group>
      </Radio.Group>
      <SimpleGrid cols={2} spacing="xs">
        <DateField required label={t('fields.startDate')} {...form.getInputProps(`${path}.startDate`)} />
        <DateField
          clearable
          label={t('fields.endDate')}
          placeholder={t('closures.openEnded')}
          {...form.getInputProps(`${path}.endDate`)}
        />
      </SimpleGrid>
    </Stack>
  );
}

import { Group, Radio, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormInputs } from '../content/content-definition';
import { CLOSURE_REASONS } from '../lib/taxonomy';
import { DateField } from '../ui/date-field';

type DateProps = { value?: string | null; onChange: (date: string | null) => void };

/** The reason and dates of the `Closure` at `path`. */
export function ClosureFields({ form, path }: { form: FormInputs; path: string }): ReactNode {
  const { t } = useTranslation();
  const startDateProps: DateProps = form.getInputProps(`${path}.startDate`);
  const endDateProps: DateProps = form.getInputProps(`${path}.endDate`);

  function setStartDate(date: string | null): void {
    // A one-day closure stays one day long when it moves.
    if (endDateProps.value === startDateProps.value) endDateProps.onChange(date);
    startDateProps.onChange(date);
  }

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
        <DateField required label={t('fields.startDate')} {...startDateProps} onChange={setStartDate} />
        <DateField clearable label={t('fields.endDate')} placeholder={t('closures.openEnded')} {...endDateProps} />
      </SimpleGrid>
    </Stack>
  );
}

import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpotsById } from '../api/queries';
import type { FieldsProps } from '../content/content-definition';
import type { EventValues } from '../content/content-values';
import { TranslationsCard } from '../content/form/translations-card';
import { getToday } from '../lib/dates';
import { SpotSelect } from '../spots/spot-select';
import { DateField } from '../ui/date-field';
import { SectionCard } from '../ui/section-card';
import { CitySelect } from '../ui/taxonomy-selects';

export function EventFields({ form }: FieldsProps<EventValues>): ReactNode {
  const { t } = useTranslation();
  const spotsById = useSpotsById();
  const { title, description, sourceNote, startDate, endDate } = form.values;

  function setStartDate(date: string | null): void {
    // A one-day event stays one day long when it moves.
    if (endDate === null || endDate === startDate) form.setFieldValue('endDate', date);
    form.setFieldValue('startDate', date);
  }

  function setVenue(spotId: string | null): void {
    const venue = spotsById.get(spotId ?? '');
    if (venue) form.setFieldValue('city', venue.city);
    form.setFieldValue('venueSpotId', spotId);
  }

  return (
    <>
      <TranslationsCard
        form={form}
        rows={[
          { path: 'title', label: t('fields.title'), text: title, isRequired: true },
          { path: 'description', label: t('fields.description'), text: description, minRows: 5 },
          { path: 'sourceNote', label: t('fields.sourceNote'), text: sourceNote, minRows: 2 },
        ]}
      />
      <SectionCard title={t('event.schedule')}>
        <SimpleGrid cols={2} spacing="sm">
          <DateField
            required
            label={t('fields.startDate')}
            {...form.getInputProps('startDate')}
            onChange={setStartDate}
          />
          <DateField
            required
            label={t('fields.endDate')}
            description={endDate !== null && endDate < getToday() && t('event.endedHint')}
            {...form.getInputProps('endDate')}
          />
          <SpotSelect
            clearable
            label={t('fields.venueSpotId')}
            description={t('event.venueHint')}
            {...form.getInputProps('venueSpotId')}
            onChange={setVenue}
          />
          <CitySelect
            required
            allowDeselect={false}
            label={t('fields.city')}
            placeholder={t('common.select')}
            {...form.getInputProps('city')}
          />
        </SimpleGrid>
      </SectionCard>
    </>
  );
}

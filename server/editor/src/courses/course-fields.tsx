import { Anchor, Switch, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps } from '../content/content-definition';
import type { CourseValues } from '../content/content-values';
import { FieldRow } from '../ui/card-layout';
import { TranslationsCard } from '../content/form/translations-card';
import { formatDistance, suggestDurationMin } from '../lib/course-line';
import { LineCard } from './line-card';
import { StopsCard } from './stops-card';
import { useCourseGeometry } from './use-course-geometry';

export function CourseFields({ form }: FieldsProps<CourseValues>): ReactNode {
  const { t } = useTranslation();
  const { title, description } = form.values;
  const { stops, distanceKm } = useCourseGeometry(form.values);
  const suggestedDurationMin = suggestDurationMin(distanceKm, stops.length);
  const suggestion = (
    <Anchor
      component="button"
      inherit
      py={6}
      underline="always"
      onClick={() => form.setFieldValue('durationMin', suggestedDurationMin)}
    >
      {t('course.useSuggestion', { minutes: suggestedDurationMin })}
    </Anchor>
  );

  return (
    <>
      <TranslationsCard
        form={form}
        rows={[
          { path: 'title', label: t('fields.title'), text: title, isRequired: true },
          { path: 'description', label: t('fields.description'), text: description, minRows: 3 },
        ]}
      />
      <StopsCard form={form} />
      <LineCard form={form} />
      <FieldRow>
        <TextInput
          readOnly
          variant="filled"
          label={t('course.distance')}
          description={t('course.distanceHint')}
          value={formatDistance(distanceKm)}
        />
        <TextInput
          required
          inputMode="numeric"
          label={t('fields.durationMin')}
          description={stops.length > 1 && suggestion}
          {...form.getInputProps('durationMin')}
        />
        <Switch size="md" label={t('fields.localPick')} {...form.getInputProps('localPick', { type: 'checkbox' })} />
      </FieldRow>
    </>
  );
}

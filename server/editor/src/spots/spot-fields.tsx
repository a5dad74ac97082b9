import { SimpleGrid, Switch, TagsInput, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { CardColumns, CardRows, FieldRow } from '../ui/card-layout';
import { LocalizedFields } from '../content/form/localized-fields';
import { findNestedError } from '../content/form/nested-errors';
import { TranslationsCard } from '../content/form/translations-card';
import { SectionCard } from '../ui/section-card';
import { CitySelect, GenreSelect } from '../ui/taxonomy-selects';
import { LocationCard } from './location-card';
import { NewsCard } from './news-card';
import { OpeningHoursCard } from './opening-hours-card';
import { PhotosCard } from './photos-card';

export function SpotFields({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const { name, sights, addressText, access } = form.values;
  const selectProps = { required: true, allowDeselect: false, placeholder: t('common.select') };

  return (
    <>
      <FieldRow>
        <GenreSelect label={t('fields.genre')} {...selectProps} {...form.getInputProps('genre')} />
        <CitySelect label={t('fields.city')} {...selectProps} {...form.getInputProps('city')} />
        <Switch size="md" label={t('fields.localPick')} {...form.getInputProps('localPick', { type: 'checkbox' })} />
      </FieldRow>
      <TranslationsCard
        form={form}
        rows={[
          { path: 'name', label: t('fields.name'), text: name, isRequired: true },
          { path: 'sights', label: t('fields.sights'), text: sights, minRows: 4 },
          { path: 'addressText', label: t('fields.addressText'), text: addressText, minRows: 1 },
          { path: 'access', label: t('fields.access'), text: access, minRows: 2 },
        ]}
      />
      <CardColumns>
        <LocationCard form={form} />
        <CardRows>
          <PhotosCard form={form} />
          <NewsCard form={form} />
        </CardRows>
      </CardColumns>
      <OpeningHoursCard form={form} />
      <EssentialsCard form={form} />
      <SearchTermsCard form={form} />
    </>
  );
}

function EssentialsCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const { hoursNote, feeText } = form.values;

  return (
    <SectionCard title={t('spot.essentials')}>
      <LocalizedFields
        form={form}
        rows={[
          { path: 'hoursNote', label: t('fields.hoursNote'), text: hoursNote, minRows: 2 },
          { path: 'feeText', label: t('fields.feeText'), text: feeText, minRows: 2 },
        ]}
      />
      <SimpleGrid cols={2} spacing="sm" mt="sm">
        <TextInput type="tel" label={t('fields.phone')} {...form.getInputProps('phone')} />
        <TextInput type="url" label={t('fields.website')} placeholder="https://" {...form.getInputProps('website')} />
      </SimpleGrid>
    </SectionCard>
  );
}

function SearchTermsCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();

  return (
    <SectionCard title={t('spot.searchTerms')} hint={t('spot.searchTermsHint')}>
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          lang="ja"
          label={t('fields.nameKana')}
          description={t('spot.readingHint')}
          {...form.getInputProps('nameKana')}
        />
        <TagsInput
          label={t('fields.aliases')}
          description={t('spot.aliasesHint')}
          splitChars={[',', '、']}
          {...form.getInputProps('aliases')}
          error={findNestedError(form.errors, 'aliases')}
        />
      </SimpleGrid>
    </SectionCard>
  );
}

import { Group, SegmentedControl, Select, Text, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { ArrowDownUp, Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collection, ContentListQuery } from '../../api/api-types';
import { dashboardQuery } from '../../api/queries';
import { LANGUAGES } from '../../lib/taxonomy';
import { CitySelect, GenreSelect, getFilterProps } from '../../ui/taxonomy-selects';
import { STATUSES, WARNINGS_BY_COLLECTION } from './list-query';

const SEARCH_DELAY_MS = 250;

type ListFiltersProps = {
  collection: Collection;
  filters: ContentListQuery;
  onChange: (changes: ContentListQuery) => void;
};

export function ListFilters(props: ListFiltersProps): ReactNode {
  const { collection, filters, onChange } = props;
  const { t } = useTranslation();

  return (
    <>
      <StatusTabs {...props} />
      <Group gap="xs" py="sm">
        <SearchInput value={filters.search ?? ''} onChange={(search) => onChange({ search })} />
        {(collection === 'spots' || collection === 'events') && (
          <CitySelect
            {...getFilterProps(t('fields.city'))}
            flex="1 1 130px"
            value={filters.city ?? null}
            onChange={(city) => onChange({ city: city ?? undefined })}
          />
        )}
        {collection === 'spots' && (
          <GenreSelect
            {...getFilterProps(t('fields.genre'))}
            flex="1 1 180px"
            value={filters.genre ?? null}
            onChange={(genre) => onChange({ genre: genre ?? undefined })}
          />
        )}
        <AttentionSelect {...props} />
        <Select
          aria-label={t('list.sort')}
          flex="1 1 190px"
          allowDeselect={false}
          leftSection={<ArrowDownUp size={16} />}
          data={(['default', 'updated'] as const).map((value) => ({ value, label: t(`list.sorts.${value}`) }))}
          value={filters.sort ?? 'default'}
          onChange={(sort) => onChange({ sort: sort === 'updated' ? sort : undefined })}
        />
      </Group>
    </>
  );
}

function StatusTabs({ collection, filters, onChange }: ListFiltersProps): ReactNode {
  const { t } = useTranslation();
  const counts = useQuery(dashboardQuery).data?.[collection];
  const options = [
    { value: 'all', label: t('list.all'), count: counts?.totalCount },
    ...STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`), count: counts?.[`${status}Count`] })),
  ];

  return (
    <SegmentedControl
      aria-label={t('list.status')}
      mt="md"
      data={options.map(({ value, label, count }) => ({
        value,
        label: (
          <Group component="span" gap={6} px={6} wrap="nowrap" justify="center">
            {label}
            <Text span size="xs" c="dimmed">
              {count}
            </Text>
          </Group>
        ),
      }))}
      value={filters.status ?? 'all'}
      onChange={(value) => onChange({ status: STATUSES.find((status) => status === value) })}
    />
  );
}

/** One menu for the two filters that find unfinished items: a warning, or one missing language. */
function AttentionSelect({ collection, filters, onChange }: ListFiltersProps): ReactNode {
  const { t } = useTranslation();
  const warnings = WARNINGS_BY_COLLECTION[collection];
  const languages = LANGUAGES.filter((language) => language !== 'ja');

  return (
    <Select
      {...getFilterProps(t('list.attention'))}
      flex="1 1 200px"
      data={[
        ...warnings.map((value) => ({ value, label: t(`warnings.${value}`) })),
        ...languages.map((value) => ({
          value,
          label: t('list.missingLanguage', { language: t(`languages.${value}`) }),
        })),
      ]}
      value={filters.warning ?? filters.missingLanguage ?? null}
      onChange={(value) =>
        onChange({
          warning: warnings.find((warning) => warning === value),
          missingLanguage: languages.find((language) => language === value),
        })
      }
    />
  );
}

/** Shows the typed text while it has focus, so that a URL update cannot interrupt an input method's composition. */
function SearchInput({ value, onChange }: { value: string; onChange: (search: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const submitSearch = useDebouncedCallback(onChange, SEARCH_DELAY_MS);

  return (
    <TextInput
      type="search"
      aria-label={t('list.search')}
      placeholder={t('list.search')}
      flex={{ base: '1 1 100%', lg: '6 1 220px' }}
      maxLength={200}
      leftSection={<Search size={16} />}
      value={typedText ?? value}
      onChange={(event) => {
        setTypedText(event.currentTarget.value);
        submitSearch(event.currentTarget.value);
      }}
      onBlur={() => {
        submitSearch.flush();
        setTypedText(null);
      }}
    />
  );
}

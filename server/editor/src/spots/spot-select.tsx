import { Group, Select, Skeleton, Text, type SelectProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/api-error';
import type { SpotOption } from '../api/api-types';
import { spotOptionsQuery, useSpotsById } from '../api/queries';
import { StatusBadge } from '../content/status-badge';
import { useDisplayName } from '../i18n/use-display-name';
import { isSpotMatch } from '../lib/spot-search';
import { GenreIcon } from '../ui/genre-icon';

const MAX_VISIBLE_OPTION_COUNT = 50;

/** A spot's icon, name and city, with its status unless it is published. */
export function SpotLabel({ spot }: { spot: SpotOption | undefined }): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  if (!spot) return <Skeleton h={16} flex={1} />;

  return (
    <Group component="span" gap={8} wrap="nowrap" flex={1} miw={0}>
      <GenreIcon genre={spot.genre} />
      <Text span size="sm" truncate>
        {getDisplayName(spot.name)}
      </Text>
      <Text span size="xs" c="dimmed" flex="none">
        {t(`cities.${spot.city}`)}
      </Text>
      {spot.status !== 'published' && <StatusBadge status={spot.status} />}
    </Group>
  );
}

/** Finds a spot by its name in any language. A retired spot is offered only while it is the value. */
export function SpotSelect(props: SelectProps): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const { error, refetch } = useQuery(spotOptionsQuery);
  const spotsById = useSpotsById();
  const options = [...spotsById.values()]
    .filter((spot) => spot.status !== 'retired' || spot.id === props.value)
    .map((spot) => ({ spot, value: spot.id, label: getDisplayName(spot.name) }));

  return (
    <Select
      searchable
      comboboxProps={{ keepMounted: false }}
      data={options}
      filter={({ search }) =>
        options.filter(({ spot }) => isSpotMatch(spot, search)).slice(0, MAX_VISIBLE_OPTION_COUNT)
      }
      renderOption={({ option }) => <SpotLabel spot={spotsById.get(option.value)} />}
      leftSection={<Search size={16} />}
      placeholder={t('spot.searchPlaceholder')}
      nothingFoundMessage={error ? getErrorMessage(error) : t('spot.noMatches')}
      onDropdownOpen={() => void refetch()}
      {...props}
    />
  );
}

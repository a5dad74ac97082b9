import { Box, Divider, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City, Genre, SpotOption } from '../api/api-types';
import { isSpotMatch } from '../lib/spot-search';
import { SpotLabel } from '../spots/spot-select';
import { SelectionCheckbox, type SelectionProps } from '../ui/selection-checkbox';
import { CitySelect, GenreSelect, getFilterProps } from '../ui/taxonomy-selects';

const ROW_STYLES = {
  body: { alignItems: 'center' },
  labelWrapper: { flex: 1, minWidth: 0 },
  label: { paddingBlock: 12 },
};

export function SpotChecklist({ spots, ...selection }: SelectionProps & { spots: SpotOption[] }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [city, setCity] = useState<City | null>(null);
  const [genre, setGenre] = useState<Genre | null>(null);
  const visibleSpots = spots
    .filter((spot) => spot.status !== 'retired' && isSpotMatch(spot, search))
    .filter((spot) => (!city || spot.city === city) && (!genre || spot.genre === genre));

  return (
    <Stack gap="xs">
      <TextInput
        type="search"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        leftSection={<Search size={16} />}
        value={search}
        onChange={(event) => setSearch(event.currentTarget.value)}
      />
      <SimpleGrid cols={2} spacing="xs">
        <CitySelect {...getFilterProps(t('fields.city'))} value={city} onChange={setCity} />
        <GenreSelect {...getFilterProps(t('fields.genre'))} value={genre} onChange={setGenre} />
      </SimpleGrid>
      <Box h="max(280px, 100dvh - 350px)" px={4} style={{ overflowY: 'auto' }}>
        {visibleSpots.length === 0 ? (
          <Text size="sm" c="dimmed" py={12}>
            {t('spot.noMatches')}
          </Text>
        ) : (
          <SelectionCheckbox
            label={t('bulk.selectAll', { totalCount: visibleSpots.length })}
            fw={700}
            styles={ROW_STYLES}
            ids={visibleSpots.map((spot) => spot.id)}
            {...selection}
          />
        )}
        <Divider />
        {visibleSpots.map((spot) => (
          <SelectionCheckbox
            key={spot.id}
            label={<SpotLabel spot={spot} />}
            styles={ROW_STYLES}
            ids={[spot.id]}
            {...selection}
          />
        ))}
      </Box>
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GENRE_ICONS } from '@/components/spot/genre-icon';
import { ChipGroup } from '@/components/ui/chip';
import { CITIES, GENRES } from '@/lib/taxonomy';
import type { City, Genre } from '@/services/api-types';

/** A `value` of null selects All. */
type FilterChipsProps<Value> = { value: Value | null; onChange: (value: Value | null) => void; isFloating?: boolean };

export function CityChips(props: FilterChipsProps<City>): ReactElement {
  const { t } = useTranslation();
  const options = CITIES.map((city) => ({ value: city, label: t(`common.city.${city}`) }));

  return (
    <ChipGroup label={t('spot.sort.area')} options={[{ value: null, label: t('common.all') }, ...options]} {...props} />
  );
}

export function GenreChips(props: FilterChipsProps<Genre>): ReactElement {
  const { t } = useTranslation();
  const options = GENRES.map((genre) => ({
    value: genre,
    label: t(`common.genreShort.${genre}`),
    icon: GENRE_ICONS[genre],
    iconColor: genre,
  }));

  return (
    <ChipGroup
      label={t('spot.sort.genre')}
      options={[{ value: null, label: t('common.all') }, ...options]}
      {...props}
    />
  );
}

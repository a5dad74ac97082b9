import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City, Genre } from '../api/api-types';
import { CITIES, GENRES } from '../lib/taxonomy';
import { GenreIcon } from './genre-icon';

export function CitySelect(props: SelectProps<City>): ReactNode {
  const { t } = useTranslation();
  return <Select data={CITIES.map((city) => ({ value: city, label: t(`cities.${city}`) }))} {...props} />;
}

export function GenreSelect(props: SelectProps<Genre>): ReactNode {
  const { t } = useTranslation();

  return (
    <Select
      data={GENRES.map((genre) => ({ value: genre, label: t(`genres.${genre}`) }))}
      leftSection={props.value && <GenreIcon genre={props.value} />}
      {...props}
    />
  );
}

/** Returns the props of a select that filters a list and has no visible label. */
export function getFilterProps(label: string): { 'aria-label': string; placeholder: string; clearable: boolean } {
  return { 'aria-label': label, placeholder: label, clearable: true };
}

import { Alert, Box, Chip, Group, Loader } from '@mantine/core';
import { CircleCheck, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../ui/section-card';
import { filterRows, ROW_FILTERS, sortRows, type RowFilter } from './import-rows';
import type { ImportRow } from './imports-api';
import { RowTable } from './row-table';

export function PreviewRowsCard({ rows, isLoading }: { rows: ImportRow[]; isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const filters = ROW_FILTERS.filter((filter) => filterRows(rows, filter).length > 0);
  const activeFilter = filters.includes(chosenFilter) ? chosenFilter : 'all';

  return (
    <SectionCard
      title={t('imports.preview.title')}
      action={isLoading && <Loader size="xs" role="status" aria-label={t('common.loading')} />}
    >
      <Box aria-busy={isLoading}>
        <PreviewAlert rows={rows} />
        <Group role="radiogroup" aria-label={t('imports.rows.status')} gap={6} mb="xs">
          {filters.map((filter) => (
            <Chip
              key={filter}
              type="radio"
              name="row-filter"
              checked={filter === activeFilter}
              onChange={() => setChosenFilter(filter)}
            >
              {t(`imports.filters.${filter}`)} {filterRows(rows, filter).length}
            </Chip>
          ))}
        </Group>
        <RowTable key={activeFilter} rows={sortRows(filterRows(rows, activeFilter))} />
      </Box>
    </SectionCard>
  );
}

function PreviewAlert({ rows }: { rows: ImportRow[] }): ReactNode {
  const { t } = useTranslation();
  const errorCount = filterRows(rows, 'error').length;
  const skippedCellsCount = filterRows(rows, 'skippedCells').length;

  if (errorCount + skippedCellsCount > 0) {
    return (
      <Alert color="yellow" icon={<TriangleAlert />} mb="sm" py="sm">
        {errorCount > 0 &&
          t(errorCount === rows.length ? 'imports.preview.onlyErrors' : 'imports.preview.errors', {
            count: errorCount,
          })}{' '}
        {skippedCellsCount > 0 && t('imports.preview.skippedCells', { count: skippedCellsCount })}
      </Alert>
    );
  }
  return (
    <Alert color="green" icon={<CircleCheck />} mb="sm" py="sm">
      {t(rows.every((row) => row.rowStatus === 'unchanged') ? 'imports.preview.noChanges' : 'imports.preview.noErrors')}
    </Alert>
  );
}

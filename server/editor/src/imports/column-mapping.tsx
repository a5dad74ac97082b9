import { Badge, Group, Paper, Select, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getColor } from '../theme';
import { assignColumnKey } from './import-rows';
import type { ImportReport } from './imports-api';

type ColumnMappingProps = Pick<ImportReport, 'columns' | 'columnOptions'> & {
  onChange: (columnKeys: string[]) => void;
};

/** Lets the clerk choose the field for each column of the file that has any data. */
export function ColumnMapping({ columns, columnOptions, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const fieldOptions = columnOptions.map(({ key, title }) => ({ value: key, label: title }));
  const filledColumns = columns.filter((column) => column.sampleText);

  return (
    <SimpleGrid cols={{ base: 1, xs: 2, sm: 3, lg: 4 }} spacing="xs" mt="sm">
      {filledColumns.map((column) => (
        <Paper key={column.letter} bg={getColor('page')} radius={8} p="sm" miw={0}>
          <Group gap={6} wrap="nowrap">
            <Badge color={column.key ? 'green' : 'gray'} flex="none">
              {column.letter}
            </Badge>
            <Text size="sm" fw={700} truncate>
              {column.title}
            </Text>
          </Group>
          <Text size="xs" c="dimmed" my={6} truncate>
            {column.sampleText}
          </Text>
          <Select
            searchable
            clearable
            aria-label={t('imports.columns.fieldOf', { title: column.title || column.letter })}
            placeholder={t('imports.columns.ignore')}
            nothingFoundMessage={t('list.noMatches')}
            data={fieldOptions}
            value={column.key || null}
            onChange={(key) => onChange(assignColumnKey(columns, column, key ?? ''))}
          />
        </Paper>
      ))}
    </SimpleGrid>
  );
}

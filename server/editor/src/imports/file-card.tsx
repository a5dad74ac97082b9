import { Box, Button, Divider, Group, Paper, Text, ThemeIcon } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ChevronDown, ChevronUp, FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GenreSelect } from '../ui/taxonomy-selects';
import { ColumnMapping } from './column-mapping';
import type { ImportOptions, ImportReport, SpreadsheetCollection } from './imports-api';

type FileCardProps = {
  collection: SpreadsheetCollection;
  fileName: string;
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
};

/** What was read from the file, and the options for reading it. */
export function FileCard({ collection, fileName, report, options, onChange }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const { rows, worksheetName, columnOptions } = report;
  // The chosen keys show at once, while the report that applies them is still loading.
  const columns = report.columns.map((column, index) => ({
    ...column,
    key: options.columnKeys?.[index] ?? column.key,
  }));
  const filledColumns = columns.filter((column) => column.sampleText);
  const ignoredTitles = filledColumns.filter((column) => !column.key).map((column) => column.title || column.letter);
  const [isMappingOpen, { toggle: toggleMapping }] = useDisclosure(ignoredTitles.length >= filledColumns.length / 2);

  return (
    <Paper withBorder radius={8} p="md">
      <Group gap="sm">
        <ThemeIcon variant="light" size={44} radius={8}>
          <FileSpreadsheet size={22} />
        </ThemeIcon>
        <Box flex="1 1 220px" miw={0}>
          <Text fw={700} truncate>
            {fileName}
          </Text>
          <Text size="sm" c="dimmed">
            {t(worksheetName ? 'imports.preview.worksheetRowCount' : 'imports.preview.rowCount', {
              count: rows.length,
              worksheetName,
            })}
          </Text>
        </Box>
        {collection === 'spots' && (
          <GenreSelect
            label={t('imports.preview.defaultGenre')}
            w={250}
            allowDeselect={false}
            value={options.defaultGenre}
            onChange={(defaultGenre) => defaultGenre && onChange({ ...options, defaultGenre })}
          />
        )}
      </Group>
      <Divider my="sm" />
      <Group gap="sm">
        <Box flex="1 1 220px" miw={0}>
          <Text size="sm" fw={600}>
            {t('imports.columns.importedCount', { count: filledColumns.length - ignoredTitles.length })}
          </Text>
          {ignoredTitles.length > 0 && (
            <Text size="xs" c="dimmed" lineClamp={2}>
              {t('imports.columns.ignored', { titles: ignoredTitles })}
            </Text>
          )}
        </Box>
        <Button
          variant="default"
          aria-expanded={isMappingOpen}
          rightSection={isMappingOpen ? <ChevronUp size={14} /> : <ChevronDown size={14} />}
          onClick={toggleMapping}
        >
          {t('imports.columns.edit')}
        </Button>
      </Group>
      {isMappingOpen && (
        <ColumnMapping
          columns={columns}
          columnOptions={columnOptions}
          onChange={(columnKeys) => onChange({ ...options, columnKeys })}
        />
      )}
    </Paper>
  );
}

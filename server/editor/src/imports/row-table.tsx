import { Badge, Group, Stack, Table, Text } from '@mantine/core';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPagination } from '../content/list/list-pagination';
import { PAGE_SIZE } from '../content/list/list-query';
import { getColor } from '../theme';
import type { ImportRow } from './imports-api';

const STATUS_COLORS: Record<ImportRow['rowStatus'], string> = {
  create: 'green',
  update: 'yellow',
  unchanged: 'gray',
  error: 'red',
};

export function RowTable({ rows }: { rows: ImportRow[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenPage, setChosenPage] = useState(1);
  const page = Math.min(chosenPage, Math.ceil(rows.length / PAGE_SIZE));

  return (
    <>
      <Table layout="fixed" verticalSpacing={10} styles={{ td: { verticalAlign: 'top', overflowWrap: 'anywhere' } }}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={64}>{t('imports.rows.number')}</Table.Th>
            <Table.Th w="24%">{t('fields.name')}</Table.Th>
            <Table.Th w={116}>{t('imports.rows.status')}</Table.Th>
            <Table.Th>{t('imports.rows.details')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((row) => (
            <Table.Tr key={row.rowNumber}>
              <Table.Td c="dimmed">{row.rowNumber}</Table.Td>
              <Table.Td fw={600} lang="ja">
                {row.japaneseName}
              </Table.Td>
              <Table.Td>
                <Badge color={STATUS_COLORS[row.rowStatus]}>{t(`imports.filters.${row.rowStatus}`)}</Badge>
              </Table.Td>
              <Table.Td>
                <RowDetails row={row} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <ListPagination page={page} totalCount={rows.length} onChange={setChosenPage} />
    </>
  );
}

function RowDetails({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const isError = row.rowStatus === 'error';
  const ErrorIcon = isError ? CircleAlert : TriangleAlert;

  return (
    <Stack gap={6}>
      {(row.rowStatus === 'create' || row.rowStatus === 'unchanged') && row.errors.length === 0 && (
        <Text size="sm" c="dimmed">
          {t(`imports.rows.${row.rowStatus}`)}
        </Text>
      )}
      {row.changes.map((change) => (
        <CellChange key={change.title} {...change} />
      ))}
      {row.errors.map((message, index) => (
        <Group key={index} gap={6} wrap="nowrap" align="flex-start" c={isError ? 'red' : 'yellow'}>
          <ErrorIcon size={15} style={{ flex: 'none', marginTop: 3 }} />
          <Text size="sm">{message}</Text>
        </Group>
      ))}
    </Stack>
  );
}

function CellChange({ title, storedText, importedText }: ImportRow['changes'][number]): ReactNode {
  return (
    <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
      <Text span size="xs" fw={700} mr="xs">
        {title}
      </Text>
      {storedText && (
        <Text component="del" inherit c="dimmed" td="line-through" mr="xs">
          {storedText}
        </Text>
      )}
      <Text component="ins" inherit bg={getColor('success-background')} px={4} py={1} bdrs={4}>
        {importedText}
      </Text>
    </Text>
  );
}

import { Group, Pagination, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PAGE_SIZE } from './list-query';

type ListPaginationProps = { page: number; totalCount: number; onChange: (page: number) => void };

export function ListPagination({ page, totalCount, onChange }: ListPaginationProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Group justify="space-between" mt="md">
      <Text size="sm" c="dimmed" role="status">
        {t('list.range', {
          first: (page - 1) * PAGE_SIZE + 1,
          last: Math.min(page * PAGE_SIZE, totalCount),
          totalCount,
        })}
      </Text>
      <Pagination
        hideWithOnePage
        total={Math.ceil(totalCount / PAGE_SIZE)}
        value={page}
        getControlProps={(control) => ({ 'aria-label': t(control === 'next' ? 'list.nextPage' : 'list.previousPage') })}
        onChange={onChange}
      />
    </Group>
  );
}

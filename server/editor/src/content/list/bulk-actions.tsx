import { ActionBar, Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collection, ContentListQuery } from '../../api/api-types';
import { showSuccess } from '../../ui/notifications';
import type { SelectionProps } from '../../ui/selection-checkbox';
import { fetchList, setItemsPublished } from '../content-api';

const MAX_PAGE_SIZE = 200;

type BulkActionsProps = SelectionProps & { collection: Collection; filters: ContentListQuery; totalCount: number };

async function fetchMatchingIds({ collection, filters, totalCount }: BulkActionsProps): Promise<string[]> {
  const pages = range(1, Math.ceil(totalCount / MAX_PAGE_SIZE) + 1);
  const lists = await Promise.all(
    pages.map((page) => fetchList(collection, { ...filters, page, pageSize: MAX_PAGE_SIZE })),
  );
  return lists.flatMap((list) => list.items.map((item) => item.id));
}

/** The floating bar that acts on the selected rows. */
export function BulkActions(props: BulkActionsProps): ReactNode {
  const { collection, totalCount, selectedIds, onSelect } = props;
  const { t } = useTranslation();
  const count = selectedIds.length;
  const fullSelection = useMutation({ mutationFn: () => fetchMatchingIds(props), onSuccess: (ids) => onSelect(ids) });
  const publication = useMutation({
    mutationFn: (published: boolean) => setItemsPublished(collection, selectedIds, published),
    onSuccess: (_result, published) => {
      showSuccess(t(published ? 'bulk.published' : 'bulk.unpublished', { count }));
      onSelect([]);
    },
  });

  return (
    <ActionBar opened={count > 0} aria-label={t('bulk.label')} shadow="lg" onClose={() => onSelect([])}>
      <Text size="sm" fw={700} px={4}>
        {t('common.selectedCount', { selectedCount: count })}
      </Text>
      {count < totalCount && (
        <Button variant="subtle" px="xs" loading={fullSelection.isPending} onClick={() => fullSelection.mutate()}>
          {t('bulk.selectAll', { totalCount })}
        </Button>
      )}
      <ActionBar.Divider />
      <Button variant="default" disabled={publication.isPending} onClick={() => publication.mutate(false)}>
        {t('bulk.unpublish')}
      </Button>
      <Button disabled={publication.isPending} onClick={() => publication.mutate(true)}>
        {t('bulk.publish')}
      </Button>
      <ActionBar.CloseButton size="lg" aria-label={t('bulk.clear')} />
    </ActionBar>
  );
}

import { Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collection, ContentSummary } from '../api/api-types';
import { fetchList } from '../content/content-api';
import { ItemLink } from '../content/item-link';
import { formatTimestamp } from '../lib/dates';
import { COLLECTIONS } from '../lib/taxonomy';
import { QueryBoundary } from '../ui/query-boundary';
import { SectionCard } from '../ui/section-card';

const RECENT_ITEM_COUNT = 8;

async function fetchRecentItems(): Promise<(ContentSummary & { collection: Collection })[]> {
  const lists = await Promise.all(
    COLLECTIONS.map(async (collection) => {
      const { items } = await fetchList(collection, { sort: 'updated', pageSize: RECENT_ITEM_COUNT });
      return items.map((item) => ({ ...item, collection }));
    }),
  );
  return orderBy(lists.flat(), ['updatedAt'], ['desc']).slice(0, RECENT_ITEM_COUNT);
}

export function RecentItemsCard(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['recent-items'], queryFn: fetchRecentItems });

  return (
    <SectionCard title={t('dashboard.recent')}>
      <QueryBoundary query={query} skeletonCount={RECENT_ITEM_COUNT} skeletonHeight={44}>
        {(items) => (
          <Stack gap="sm">
            {items.length === 0 && (
              <Text size="sm" c="dimmed">
                {t('list.empty')}
              </Text>
            )}
            {items.map((item) => (
              <Group key={`${item.collection}/${item.id}`} justify="space-between" wrap="nowrap">
                <ItemLink collection={item.collection} item={item} />
                <Text size="xs" c="dimmed" flex="none" visibleFrom="lg">
                  {formatTimestamp(item.updatedAt)}
                </Text>
              </Group>
            ))}
          </Stack>
        )}
      </QueryBoundary>
    </SectionCard>
  );
}

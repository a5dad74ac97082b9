import { Box, Button, Paper } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useSearchParams } from 'react-router';

import type { Collection, ContentListQuery } from '../../api/api-types';
import { Page } from '../../shell/page';
import { MascotMessage } from '../../ui/mascot-message';
import { QueryBoundary } from '../../ui/query-boundary';
import { createListQuery } from '../content-api';
import { BulkActions } from './bulk-actions';
import { ContentTable } from './content-table';
import { ListFilters } from './list-filters';
import { ListPagination } from './list-pagination';
import { storeListParams } from './list-path';
import { parseListQuery, updateListParams } from './list-query';

/** The list of any content type. `actions` precede the button that adds an item. */
export function ListPage({ collection, actions }: { collection: Collection; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [params, setParams] = useSearchParams();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const filters = parseListQuery(collection, params);
  const query = useQuery({ ...createListQuery(collection, filters), placeholderData: keepPreviousData });
  useEffect(() => storeListParams(collection, params), [collection, params]);

  function updateFilters(changes: ContentListQuery): void {
    setParams(updateListParams(params, changes), { replace: true });
    setSelectedIds([]);
  }

  // The last item of the last page can leave the filter, for example by being published.
  if (query.data?.items.length === 0 && filters.page > 1) {
    return <Navigate replace to={{ search: updateListParams(params, {}).toString() }} />;
  }
  return (
    <Page
      title={t(`collections.${collection}.title`)}
      actions={
        <>
          {actions}
          <NewItemButton collection={collection} />
        </>
      }
    >
      <Paper withBorder radius={8} px="md" pb="md">
        <ListFilters collection={collection} filters={filters} onChange={updateFilters} />
        <QueryBoundary query={query} skeletonCount={8} skeletonHeight={52}>
          {({ items, totalCount }) =>
            items.length === 0 ? (
              <EmptyList collection={collection} isFiltered={params.size > 0} />
            ) : (
              <Box aria-busy={query.isPlaceholderData}>
                <ContentTable
                  collection={collection}
                  items={items}
                  selectedIds={selectedIds}
                  onSelect={setSelectedIds}
                />
                <ListPagination
                  page={filters.page}
                  totalCount={totalCount}
                  onChange={(page) => setParams(updateListParams(params, { page }))}
                />
                <BulkActions
                  collection={collection}
                  filters={filters}
                  totalCount={totalCount}
                  selectedIds={selectedIds}
                  onSelect={setSelectedIds}
                />
              </Box>
            )
          }
        </QueryBoundary>
      </Paper>
    </Page>
  );
}

function NewItemButton({ collection }: { collection: Collection }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button component={Link} to={`/${collection}/new`} leftSection={<Plus size={16} />}>
      {t(`collections.${collection}.add`)}
    </Button>
  );
}

function EmptyList({ collection, isFiltered }: { collection: Collection; isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();

  return isFiltered ? (
    <MascotMessage
      pose="sleeping"
      title={t('list.noMatches')}
      description={t('list.noMatchesDescription')}
      action={
        <Button component={Link} to={`/${collection}`} variant="default">
          {t('list.clearFilters')}
        </Button>
      }
    />
  ) : (
    <MascotMessage
      pose="waving"
      title={t('list.empty')}
      description={t(`collections.${collection}.empty`)}
      action={<NewItemButton collection={collection} />}
    />
  );
}

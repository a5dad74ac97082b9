import { Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasStatus } from '../api/api-error';
import { MascotMessage } from './mascot-message';
import { NotFoundMessage } from './not-found-message';

export function LoadErrorMessage({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <MascotMessage
      pose="sleeping"
      title={t('errors.loadFailed')}
      description={getErrorMessage(error)}
      action={<Button onClick={onRetry}>{t('common.retry')}</Button>}
    />
  );
}

type QueryFallbackProps<Data> = { query: UseQueryResult<Data>; skeletonCount?: number; skeletonHeight?: number };

/** The error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeletonCount = 3,
  skeletonHeight = 180,
}: QueryFallbackProps<unknown>): ReactNode {
  const { t } = useTranslation();

  if (hasStatus(query.error, 404)) return <NotFoundMessage />;
  if (query.error) return <LoadErrorMessage error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Stack role="status" aria-label={t('common.loading')} gap="sm">
      {range(skeletonCount).map((index) => (
        <Skeleton key={index} height={skeletonHeight} radius={8} />
      ))}
    </Stack>
  );
}

type QueryBoundaryProps<Data> = QueryFallbackProps<Data> & { children: (data: Data) => ReactNode };

/** Renders `children` once the query has data. A failed refetch keeps the data on screen. */
export function QueryBoundary<Data>({ children, ...props }: QueryBoundaryProps<Data>): ReactNode {
  return props.query.data === undefined ? <QueryFallback {...props} /> : children(props.query.data);
}

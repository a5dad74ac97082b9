import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useRefresh } from '@/hooks/use-sync';

type CatalogBoundaryProps = PropsWithChildren<{
  /** Placeholder shapes that match the content's layout. Defaults to list rows. */
  skeleton?: ReactNode;
}>;

/** Renders `children` once the device holds a catalog; until then, a skeleton or the reason that it doesn't. */
export function CatalogBoundary({ skeleton, children }: CatalogBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const status = useCatalogStatus();
  const { isRefreshing, refresh } = useRefresh();

  if (status === 'ready') return children;
  if (status === 'loading') return <Skeleton>{skeleton ?? <SkeletonRows rowCount={7} />}</Skeleton>;

  return (
    <EmptyState
      pose={status}
      title={t(`common.catalog.${status}.title`)}
      message={t(`common.catalog.${status}.message`)}
      action={{ label: t('common.retry'), isLoading: isRefreshing, onPress: refresh }}
    />
  );
}

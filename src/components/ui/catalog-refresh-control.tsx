import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useRefresh } from '@/hooks/use-sync';

/** Pull to sync. On Android the scroll view passes itself and its style to this element, so props are forwarded. */
export function CatalogRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const colors = useColors();
  const { isRefreshing, refresh } = useRefresh();

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';

import { CatalogRefreshControl } from '@/components/ui/catalog-refresh-control';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { CARD_GAP, PAGE_INSET } from '@/lib/theme';

type CardListProps<Item> = FlashListProps<Item> & {
  /** The list returns to its top when this changes. Derive it from the active filters. */
  scrollResetKey?: string;
};

function CardSeparator(): ReactElement {
  return <View height={CARD_GAP} />;
}

/** A tab's virtualized list: page inset, gaps between cards, room for the tab bar, and pull to refresh. */
export function CardList<Item>({ scrollResetKey, ...listProps }: CardListProps<Item>): ReactElement {
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingTop: 4, paddingBottom: tabBarInset }}
      refreshControl={<CatalogRefreshControl />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_INSET, TAB_BAR_HEIGHT } from '@/lib/theme';

/** Returns the distance from the bottom edge of the screen to the lowest control, such as the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, PAGE_INSET);
}

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + CARD_GAP;
}

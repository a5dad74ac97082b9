import { createTamagui } from '@tamagui/core';

import { CARD_GAP, MIN_TOUCH_SIZE, PAGE_INSET, RADII, THEME_COLORS } from '@/lib/theme';

// Tamagui uses the token named `true` as each group's default.
export const tamaguiConfig = createTamagui({
  themes: THEME_COLORS,
  tokens: {
    space: { pageInset: PAGE_INSET, cardGap: CARD_GAP, true: PAGE_INSET },
    size: { touch: MIN_TOUCH_SIZE, true: MIN_TOUCH_SIZE },
    radius: { ...RADII, true: RADII.card },
    zIndex: { true: 0 },
  },
  fonts: {},
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
});

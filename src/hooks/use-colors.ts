import { useThemeName } from '@tamagui/core';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/lib/theme';

/** Returns the scheme of the nearest Tamagui theme, which a camera screen overrides with `<Theme name="dark">`. */
export function useThemeScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** Returns color values for components that take no Tamagui tokens, such as SVG. */
export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

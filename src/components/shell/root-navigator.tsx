import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { LanguageScreen } from '@/components/shell/language-screen';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { ToastHost } from '@/components/ui/toast-host';
import { useColors, useThemeScheme } from '@/hooks/use-colors';
import { useClockLifecycle } from '@/hooks/use-japan-date';
import { useStores } from '@/hooks/use-stores';
import { useSyncLifecycle } from '@/hooks/use-sync';

export function RootNavigator(): ReactElement {
  const hasLanguage = useStore(useStores().preferences, (state) => state.language !== null);
  const isDark = useThemeScheme() === 'dark';
  const { pageBackground } = useColors();
  useSyncLifecycle();
  useClockLifecycle();
  useEffect(() => void setBackgroundColorAsync(pageBackground), [pageBackground]);

  // The picker is not a route, so the URL of a link that launched the app is still current after it.
  if (!hasLanguage) return <LanguageScreen />;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: pageBackground } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'ios_from_right' }} />
      <FontScaleLimit>
        <ToastHost />
      </FontScaleLimit>
    </ThemeProvider>
  );
}

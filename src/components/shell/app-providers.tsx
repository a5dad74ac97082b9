import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { TamaguiProvider } from '@tamagui/core';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/device/device-context';
import { LanguageContext } from '@/hooks/use-language';
import { StoresContext } from '@/hooks/use-stores';
import { getPreferredLanguage } from '@/lib/taxonomy';
import type { AppStores } from '@/store/create-app-stores';
import { tamaguiConfig } from '@/tamagui.config';

type AppProvidersProps = PropsWithChildren<{ device: Device; stores: AppStores }>;

export function AppProviders({ device, stores, children }: AppProvidersProps): ReactElement {
  const { language, appearance } = useStore(stores.preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => device.appearance.setAppearance(appearance), [device, appearance]);

  return (
    <DeviceContext value={device}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={stores.i18n}>
          <LanguageContext value={language ?? getPreferredLanguage(device.locale.getLanguageTags())}>
            <TamaguiProvider config={tamaguiConfig} defaultTheme={appearance === 'system' ? systemScheme : appearance}>
              <GestureHandlerRootView>
                <TrueSheetProvider>{children}</TrueSheetProvider>
              </GestureHandlerRootView>
            </TamaguiProvider>
          </LanguageContext>
        </I18nextProvider>
      </StoresContext>
    </DeviceContext>
  );
}

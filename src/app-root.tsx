import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { FONT_FILES } from '@/components/ui/fonts';
import { type AppDependencies, createAppStores } from '@/store/create-app-stores';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot(dependencies: AppDependencies): ReactElement | null {
  const [stores] = useState(() => createAppStores(dependencies));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // If the bundled fonts fail to load, the system's are used.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders device={dependencies.device} stores={stores}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '@/components/shell/root-navigator';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

/** Puts Home under a screen that a link opened, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <SafeAreaProvider>
      <RootNavigator />
    </SafeAreaProvider>
  );
}

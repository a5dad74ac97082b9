import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';

/** A header above a scrolling column of cards. */
export function SettingsLayout({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <OfflineBanner />
      {/* Sheets are descendants of this scroll view, which would otherwise consume their first tap to hide the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled">
        <YStack gap={14} paddingTop={6} paddingHorizontal="$pageInset" paddingBottom={bottomInset + 12}>
          {children}
        </YStack>
      </ScrollView>
    </Screen>
  );
}

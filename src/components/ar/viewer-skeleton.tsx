import { styled, View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPASS_STRIP_HEIGHT } from '@/components/ar/compass-strip';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';

const PillPlaceholder = styled(View, { height: 48, borderRadius: '$pill', backgroundColor: '$controlBackground' });

/** The shapes of the genre filter, the radar, three labels and the range controls. */
export function ViewerSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();

  return (
    <View flex={1} gap="$cardGap" paddingTop={insets.top + COMPASS_STRIP_HEIGHT} paddingBottom={tabBarInset}>
      <XStack justifyContent="space-between">
        <PillPlaceholder width={112} height="$touch" />
        <PillPlaceholder width={80} height={80} />
      </XStack>
      <PillPlaceholder width={180} alignSelf="flex-start" />
      <PillPlaceholder width={180} alignSelf="flex-end" />
      <PillPlaceholder width={180} alignSelf="center" />
      <XStack marginTop="auto" gap="$cardGap">
        <PillPlaceholder width={92} height={56} />
        <PillPlaceholder flex={1} height={56} />
      </XStack>
    </View>
  );
}

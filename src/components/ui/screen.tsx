import { View } from '@tamagui/core';
import { XStack, YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/back-button';
import { Text } from '@/components/ui/text';
import { PINNED_MAX_FONT_SCALE } from '@/lib/theme';

/** The page background, with its content below the status bar. */
export function Screen(props: YStackProps): ReactElement {
  const insets = useSafeAreaInsets();
  return <YStack flex={1} paddingTop={insets.top} backgroundColor="$pageBackground" {...props} />;
}

type HeaderProps = { title: string; trailing?: ReactNode };

/** The header of a pushed screen: a back button and a centered title. */
export function ScreenHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <XStack alignItems="center" gap="$cardGap" paddingHorizontal="$pageInset" paddingVertical="$cardGap">
      <BackButton />
      <Text
        role="heading"
        variant="title"
        flex={1}
        textAlign="center"
        numberOfLines={2}
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <View minWidth="$touch">{trailing}</View>
    </XStack>
  );
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, leading, trailing }: HeaderProps & { leading?: ReactNode }): ReactElement {
  return (
    <XStack alignItems="center" gap={10} minHeight={60} paddingLeft={16} paddingRight="$pageInset">
      {leading}
      <Text role="heading" variant="display" flex={1}>
        {title}
      </Text>
      {trailing}
    </XStack>
  );
}

import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/section-header';

/** A section header above a short stack of cards. */
export function CardSection({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <YStack gap="$cardGap">{children}</YStack>
    </View>
  );
}

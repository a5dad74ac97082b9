import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Pressable } from '@/components/ui/pressable';

type FeatureCardProps = PropsWithChildren<{
  /** Fills the area above the content. Without it the card is a plain row. */
  image?: ReactNode;
  onPress: () => void;
  testID?: string;
}>;

/** The large card that leads a list: a full-width image above a row's content. */
export function FeatureCard({ image, onPress, testID, children }: FeatureCardProps): ReactElement {
  return (
    <Pressable
      testID={testID}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$cardBackground"
      onPress={onPress}
    >
      {image && <View aspectRatio={2}>{image}</View>}
      <YStack gap={5} paddingHorizontal={12} paddingVertical={10}>
        {children}
      </YStack>
    </Pressable>
  );
}

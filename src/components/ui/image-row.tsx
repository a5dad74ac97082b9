import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Pressable } from '@/components/ui/pressable';
import { ROW_IMAGE_SIZE } from '@/lib/theme';

const COMPACT_IMAGE_SIZE = { width: 88, height: 68 };

type ImageRowProps = PropsWithChildren<{
  /** Fills the area at the left, flush with the card's edges. */
  image: ReactNode;
  /** A button in the top right corner. It is a sibling of the row's button, so screen readers reach both. */
  cornerButton?: ReactNode;
  isCompact?: boolean;
  onPress: () => void;
  testID?: string;
}>;

/** The image-led card of every list. It grows with its text. */
export function ImageRow({ image, cornerButton, isCompact, onPress, testID, children }: ImageRowProps): ReactElement {
  const { width, height } = isCompact ? COMPACT_IMAGE_SIZE : ROW_IMAGE_SIZE;

  return (
    <View testID={testID} borderRadius="$card" overflow="hidden" backgroundColor="$cardBackground">
      <Pressable flexDirection="row" minHeight={height} onPress={onPress}>
        <View width={width}>{image}</View>
        <YStack
          flex={1}
          justifyContent={isCompact ? 'center' : 'space-between'}
          gap={4}
          paddingHorizontal={12}
          paddingVertical={9}
        >
          {children}
        </YStack>
      </Pressable>
      {cornerButton && (
        <View position="absolute" top={0} right={0}>
          {cornerButton}
        </View>
      )}
    </View>
  );
}

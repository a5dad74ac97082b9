import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { GradientScrim } from '@/components/ui/gradient-scrim';
import { type FocusProps, Pressable } from '@/components/ui/pressable';
import { ContentText } from '@/components/ui/text';
import type { LocalizedText } from '@/services/api-types';

export const COVER_CARD_SIZE = { width: 312, height: 208 };

type CoverCardProps = FocusProps &
  PropsWithChildren<{
    /** Fills the card. */
    image: ReactNode;
    title: LocalizedText;
    /** A badge or button in the top right corner. */
    accessory?: ReactNode;
    onPress: () => void;
  }>;

/** A carousel card: an image with a title and, as `children`, one line of white text. */
export function CoverCard({ image, title, accessory, tabIndex, onPress, children }: CoverCardProps): ReactElement {
  return (
    <FontScaleLimit>
      <View {...COVER_CARD_SIZE} borderRadius="$card" overflow="hidden">
        <Pressable flex={1} justifyContent="flex-end" tabIndex={tabIndex} onPress={onPress}>
          {image}
          <GradientScrim edge="bottom" height={112} opacity={0.78} />
          <YStack gap={1} paddingHorizontal={14} paddingBottom={12}>
            <ContentText text={title} variant="title" color="$white" numberOfLines={2} />
            <XStack alignItems="center">{children}</XStack>
          </YStack>
        </Pressable>
        <View position="absolute" top={8} right={8}>
          {accessory}
        </View>
      </View>
    </FontScaleLimit>
  );
}

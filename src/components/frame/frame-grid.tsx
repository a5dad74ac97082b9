import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { FrameCard } from '@/components/frame/frame-card';
import { CardList } from '@/components/ui/card-list';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { getFrameAspectRatio } from '@/lib/frame-geometry';
import { CARD_GAP, MIN_TOUCH_SIZE, PAGE_INSET } from '@/lib/theme';
import type { Frame } from '@/services/api-types';

const CELL_PADDING = CARD_GAP / 2;
const SKELETON_ROW_COUNT = 3;

/** Two independent columns, because portrait and landscape cards differ in height. */
export function FrameGrid({ frames }: { frames: Frame[] }): ReactElement {
  const tabBarInset = useTabBarInset();

  return (
    <CardList
      masonry
      numColumns={2}
      data={frames}
      keyExtractor={(frame) => frame.id}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingHorizontal: PAGE_INSET - CELL_PADDING, paddingBottom: tabBarInset }}
      renderItem={({ item }) => (
        <View padding={CELL_PADDING}>
          <FrameCard frame={item} />
        </View>
      )}
    />
  );
}

function FrameCardSkeleton(): ReactElement {
  return (
    <YStack
      flex={1}
      paddingBottom={MIN_TOUCH_SIZE}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$cardBackground"
    >
      <View width="100%" aspectRatio={getFrameAspectRatio('portrait')} backgroundColor="$controlBackground" />
    </YStack>
  );
}

export function FrameGridSkeleton(): ReactElement {
  return (
    <YStack gap="$cardGap" paddingTop={CELL_PADDING}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <XStack key={rowIndex} gap="$cardGap">
          <FrameCardSkeleton />
          <FrameCardSkeleton />
        </XStack>
      ))}
    </YStack>
  );
}

import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { CARD_GAP, PAGE_INSET, ROW_IMAGE_SIZE } from '@/lib/theme';

/** Pulses its placeholder shapes. Reanimated skips the animation when the system asks for reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ flex: 1, overflow: 'hidden', gap: CARD_GAP, paddingHorizontal: PAGE_INSET }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <XStack key={rowIndex} borderRadius="$card" overflow="hidden" backgroundColor="$cardBackground">
      <View {...ROW_IMAGE_SIZE} backgroundColor="$controlBackground" />
      <YStack flex={1} gap={10} padding={14}>
        <View width="75%" height={16} borderRadius="$badge" backgroundColor="$controlBackground" />
        <View width="40%" height={12} borderRadius="$badge" backgroundColor="$controlBackground" />
      </YStack>
    </XStack>
  ));
}

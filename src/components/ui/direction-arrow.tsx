import { View } from '@tamagui/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { getCompassPoint } from '@/lib/geo';

type DirectionArrowProps = {
  bearingDegrees: number;
  /** From `useCompassHeading`. A screen's arrows share one. */
  headingDegrees: SharedValue<number>;
  size: number;
};

/** Points toward a bearing as the phone turns, without re-rendering. */
export function DirectionArrow({ bearingDegrees, headingDegrees, size }: DirectionArrowProps): ReactElement {
  const { t } = useTranslation();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDegrees - headingDegrees.get()}deg` }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.compassPoint.${getCompassPoint(bearingDegrees)}`)}
      width={size}
      height={size}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentBackground"
    >
      <Animated.View style={rotationStyle}>
        <Icon icon={ArrowUp} size={size * 0.6} strokeWidth={2.75} color="accent" />
      </Animated.View>
    </View>
  );
}

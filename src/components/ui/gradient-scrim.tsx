import { View } from '@tamagui/core';
import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

type GradientScrimProps = { edge: 'top' | 'bottom'; height: number; opacity: number };

/** Darkens one edge of an image, so that white text and the status bar stay legible on any photograph. */
export function GradientScrim({ edge, height, opacity }: GradientScrimProps): ReactElement {
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;

  return (
    <View position="absolute" left={0} right={0} height={height} pointerEvents="none" {...{ [edge]: 0 }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
            <Stop offset={0} stopColor="black" stopOpacity={opacity} />
            <Stop offset={0.45} stopColor="black" stopOpacity={opacity * 0.65} />
            <Stop offset={1} stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

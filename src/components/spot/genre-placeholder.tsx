import { View } from '@tamagui/core';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { GenreIcon } from '@/components/spot/genre-icon';
import { useColors } from '@/hooks/use-colors';
import type { Genre } from '@/services/api-types';

/** Exceeds any parent. On Android, a shape sized in percent keeps its first size when a recycled row grows. */
const FILL_SIZE = { width: 1600, height: 1600 };
const WAVE_RADIUS = 14;
const RING_RADII = [14, 9.5, 5];
/** Centers of one tile's waves, in wave radii. They are listed back to front: each row covers the one above. */
const WAVE_CENTERS = [
  { x: 0, y: 0 },
  { x: 2, y: 0 },
  { x: 1, y: 0.5 },
  { x: 0, y: 1 },
  { x: 2, y: 1 },
  { x: 1, y: 1.5 },
];

/** Fills its parent with a seigaiha wave pattern in the genre's color, and the genre's icon. */
export function GenrePlaceholder({ genre, iconSize }: { genre: Genre; iconSize: number }): ReactElement {
  const colors = useColors();
  const patternId = useId();

  return (
    <View testID="genre-placeholder" flex={1} alignItems="center" justifyContent="center">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={WAVE_RADIUS * 2} height={WAVE_RADIUS} patternUnits="userSpaceOnUse">
            {WAVE_CENTERS.flatMap(({ x, y }) =>
              RING_RADII.map((radius) => (
                <Circle
                  key={`${x},${y},${radius}`}
                  cx={x * WAVE_RADIUS}
                  cy={y * WAVE_RADIUS}
                  r={radius}
                  fill={colors.cardBackground}
                  stroke={colors[genre]}
                  strokeOpacity={0.18}
                />
              )),
            )}
          </Pattern>
        </Defs>
        <Rect {...FILL_SIZE} fill={`url(#${patternId})`} />
        <Rect {...FILL_SIZE} fill={colors[genre]} opacity={0.14} />
      </Svg>
      <View padding={iconSize / 2} borderRadius="$pill" backgroundColor="$cardBackground">
        <GenreIcon genre={genre} size={iconSize} />
      </View>
    </View>
  );
}

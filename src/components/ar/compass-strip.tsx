import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { type ArViewport, getPointsPerDegree, getScreenX } from '@/lib/ar-projection';
import { normalizeDegrees } from '@/lib/geo';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

export const COMPASS_STRIP_HEIGHT = 42;
const TICK_HEIGHT = 16;
const FADE_EDGE_DISTANCES = [10, 40];
const MAJOR_STEP_DEGREES = 10;
const MINOR_STEP_DEGREES = 2;
/** The scale continues past both ends by more than half of any field of view, so that north has no gap. */
const OVERSCAN_DEGREES = 30;
const MARK_DEGREES = Array.from(
  { length: (360 + 2 * OVERSCAN_DEGREES) / MAJOR_STEP_DEGREES + 1 },
  (_, markIndex) => markIndex * MAJOR_STEP_DEGREES - OVERSCAN_DEGREES,
);
const CARDINAL_POINTS: Partial<Record<number, 'n' | 'e' | 's' | 'w'>> = { 0: 'n', 90: 'e', 180: 's', 270: 'w' };

function createTickPath(width: number, spacing: number, length: number): string {
  return Array.from(
    { length: Math.ceil(width / spacing) },
    (_, tickIndex) => `M${tickIndex * spacing} 2v${length}`,
  ).join('');
}

type CompassStripProps = { headingDegrees: SharedValue<number>; viewport: ArViewport };

/** Fades before it reaches an edge, where a cropped "340°" would read as "40°". */
function CompassMark({ degrees, headingDegrees, viewport }: CompassStripProps & { degrees: number }): ReactElement {
  const { t } = useTranslation();
  const cardinalPoint = CARDINAL_POINTS[degrees];
  const fadeStyle = useAnimatedStyle(() => {
    const x = getScreenX(degrees, headingDegrees.get(), viewport);
    return { opacity: interpolate(Math.min(x, viewport.width - x), FADE_EDGE_DISTANCES, [0, 1], 'clamp') };
  });

  return (
    <Animated.View style={[styles.mark, fadeStyle]}>
      {cardinalPoint ? (
        <Text variant="title" lineHeight={21} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t(`ar.cardinal.${cardinalPoint}`)}
        </Text>
      ) : (
        <Text variant="footnote" language="en" weight="semibold" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {degrees}°
        </Text>
      )}
    </Animated.View>
  );
}

/** A heading scale with the labels' own projection, so that each label is under its bearing. */
export function CompassStrip({ headingDegrees, viewport }: CompassStripProps): ReactElement {
  const pointsPerDegree = getPointsPerDegree(viewport);
  const majorSpacing = MAJOR_STEP_DEGREES * pointsPerDegree;
  const startX = viewport.width / 2 - OVERSCAN_DEGREES * pointsPerDegree;
  const ticksWidth = (2 * OVERSCAN_DEGREES + MAJOR_STEP_DEGREES) * pointsPerDegree;

  const marksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -normalizeDegrees(headingDegrees.get()) * pointsPerDegree }],
  }));
  // The ticks repeat, so one short SVG serves all headings. A full circle would exceed Android's texture size.
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(normalizeDegrees(headingDegrees.get()) % MAJOR_STEP_DEGREES) * pointsPerDegree }],
  }));

  return (
    <View testID="ar-compass" aria-hidden height={COMPASS_STRIP_HEIGHT} overflow="hidden">
      <Animated.View
        style={[
          styles.marks,
          { left: startX - majorSpacing / 2, width: MARK_DEGREES.length * majorSpacing },
          marksStyle,
        ]}
      >
        {MARK_DEGREES.map((degrees) => (
          <CompassMark
            key={degrees}
            degrees={normalizeDegrees(degrees)}
            headingDegrees={headingDegrees}
            viewport={viewport}
          />
        ))}
      </Animated.View>
      <Animated.View style={[styles.ticks, { left: startX }, ticksStyle]}>
        <Svg width={ticksWidth} height={TICK_HEIGHT} stroke="white" strokeWidth={1.5} strokeLinecap="round">
          <Path d={createTickPath(ticksWidth, MINOR_STEP_DEGREES * pointsPerDegree, 5)} opacity={0.65} />
          <Path d={createTickPath(ticksWidth, majorSpacing, 10)} />
        </Svg>
      </Animated.View>
      <View
        position="absolute"
        bottom={0}
        alignSelf="center"
        width={3}
        height={TICK_HEIGHT}
        borderRadius="$pill"
        backgroundColor="$accent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', bottom: TICK_HEIGHT + 1, flexDirection: 'row', alignItems: 'flex-end' },
  mark: { flex: 1, alignItems: 'center' },
  ticks: { position: 'absolute', bottom: 0 },
});

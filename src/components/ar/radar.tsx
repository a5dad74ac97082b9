import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useArSettings } from '@/hooks/use-ar-settings';
import { useColors } from '@/hooks/use-colors';
import type { ArTarget } from '@/lib/ar-layout';
import type { ArViewport } from '@/lib/ar-projection';
import { type ArView, findVisibleTargets } from '@/lib/ar-view';
import { RADIANS_PER_DEGREE } from '@/lib/geo';
import { applyOpacity } from '@/lib/theme';

const RADIUS = 39;
const MAX_DOT_OFFSET = 35;
const CANVAS_PROPS = { width: 80, height: 80, viewBox: '-40 -40 80 80' };

/** Returns SVG coordinates for an angle clockwise from the top. */
function formatPolarPoint(angleDegrees: number, radius: number): string {
  const angle = angleDegrees * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

/** One round-capped segment per target. The square root spreads out the nearby targets, which matter most. */
function createDotPath(targets: readonly ArTarget[], rangeKm: number): string {
  return targets
    .map(({ bearingDegrees, distanceMeters }) => {
      const offset = MAX_DOT_OFFSET * Math.sqrt(distanceMeters / (rangeKm * 1000));
      return `M${formatPolarPoint(bearingDegrees, offset)}h0.1`;
    })
    .join('');
}

type RadarDotsProps = { targets: readonly ArTarget[]; color: string; size: number };

function RadarDots({ targets, color, size }: RadarDotsProps): ReactElement {
  const { rangeKm } = useArSettings();
  return <Path d={createDotPath(targets, rangeKm)} stroke={color} strokeWidth={size} strokeLinecap="round" />;
}

type RadarProps = {
  targets: readonly ArTarget[];
  view: ArView | null;
  viewport: ArViewport;
  headingDegrees: SharedValue<number>;
};

/** Every target in range, seen from above. The view cone points up, and the dots turn around it. */
export function Radar({ targets, view, viewport, headingDegrees }: RadarProps): ReactElement {
  const { accent, scrim, white } = useColors();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDegrees.get()}deg` }] }));
  const coneStart = formatPolarPoint(-viewport.fieldOfViewDegrees / 2, RADIUS);
  const coneEnd = formatPolarPoint(viewport.fieldOfViewDegrees / 2, RADIUS);

  return (
    <View testID="ar-radar" aria-hidden>
      <Svg {...CANVAS_PROPS}>
        <Circle r={RADIUS} fill={scrim} stroke={white} strokeOpacity={0.5} />
        <Circle r={RADIUS / 2} fill="none" stroke={white} strokeOpacity={0.25} />
        <Path d={`M0 0L${coneStart}A${RADIUS} ${RADIUS} 0 0 1 ${coneEnd}Z`} fill={white} fillOpacity={0.26} />
        <Circle r={3} fill={white} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, rotationStyle]}>
        <Svg {...CANVAS_PROPS}>
          <RadarDots targets={targets} color={applyOpacity(white, 0.75)} size={3} />
          {view && <RadarDots targets={findVisibleTargets(view)} color={accent} size={4} />}
        </Svg>
      </Animated.View>
    </View>
  );
}

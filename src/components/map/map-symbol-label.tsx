import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMapColors, type MapColors } from '@/components/map/map-colors';
import { Text } from '@/components/ui/text';
import { LABEL_LINE_HEIGHT, MAX_LABEL_LINE_COUNT, type LabelLayout } from '@/lib/map-label-layout';
import type { MapSymbol } from '@/lib/map-symbols';
import { applyOpacity, MIN_TOUCH_SIZE } from '@/lib/theme';

const SECONDARY_KINDS: MapSymbol['kind'][] = ['water', 'mountain', 'landmark'];

/** The label's bounds are an estimate, so its text is aligned toward the symbol. */
const ALIGNMENTS = {
  center: { textAlign: 'center', alignItems: 'center', justifyContent: 'center' },
  below: { textAlign: 'center', alignItems: 'center', justifyContent: 'flex-start' },
  above: { textAlign: 'center', alignItems: 'center', justifyContent: 'flex-end' },
  right: { textAlign: 'left', alignItems: 'flex-start', justifyContent: 'center' },
  left: { textAlign: 'right', alignItems: 'flex-end', justifyContent: 'center' },
} as const;

function getLabelColor(symbol: MapSymbol, colors: MapColors): string {
  if (symbol.kind === 'water') return colors.waterLabel;
  if (symbol.kind === 'station') return colors.station;
  if (symbol.kind === 'landmark' || symbol.kind === 'mountain') return colors.landmarkLabel;
  return symbol.kind === 'stop' && symbol.stop.status === 'next' ? colors.accent : colors.label;
}

/** Positioned relative to a touch-sized square that is centered on the symbol. */
export function MapSymbolLabel({ symbol, label }: { symbol: MapSymbol; label: LabelLayout }): ReactElement {
  const colors = useMapColors();
  const { left, top, right, bottom } = label.bounds;
  const { textAlign, ...flexAlignment } = ALIGNMENTS[label.side];

  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: left - symbol.screenPoint.x + MIN_TOUCH_SIZE / 2,
        top: top - symbol.screenPoint.y + MIN_TOUCH_SIZE / 2,
        width: right - left,
        height: bottom - top,
        ...flexAlignment,
        pointerEvents: 'none',
      }}
    >
      <Text
        variant="footnote"
        weight={SECONDARY_KINDS.includes(symbol.kind) ? 'regular' : 'semibold'}
        lineHeight={LABEL_LINE_HEIGHT}
        color={getLabelColor(symbol, colors)}
        backgroundColor={label.coveredRoutePointCount > 0 ? applyOpacity(colors.outline, 0.88) : undefined}
        borderRadius={4}
        paddingHorizontal={2}
        textAlign={textAlign}
        textShadowColor={symbol.kind === 'water' ? colors.water : colors.outline}
        textShadowOffset={{ width: 0, height: 0 }}
        textShadowRadius={3}
        numberOfLines={MAX_LABEL_LINE_COUNT}
        allowFontScaling={false}
      >
        {symbol.text}
      </Text>
    </View>
  );
}

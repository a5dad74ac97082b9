import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMapColors, type MapColors } from '@/components/map/map-colors';
import { Text } from '@/components/ui/text';
import { LABEL_LINE_HEIGHT, MAX_LABEL_LINE_COUNT, type LabelLayout } from '@/lib/map-label-layout';
import type { MapSymbol } from '@/lib/map-symbols';
import { MIN_TOUCH_SIZE } from '@/lib/theme';

const TEXT_ALIGNMENTS = { center: 'center', below: 'center', above: 'center', right: 'left', left: 'right' } as const;
const VERTICAL_ALIGNMENTS = {
  center: 'center',
  below: 'flex-start',
  above: 'flex-end',
  right: 'center',
  left: 'center',
} as const;

function getLabelColor(symbol: MapSymbol, colors: MapColors): string {
  if (symbol.kind === 'water') return colors.waterLabel;
  if (symbol.kind === 'station') return colors.station;
  if (symbol.kind === 'landmark') return colors.landmarkLabel;
  return symbol.kind === 'stop' && symbol.stop.status === 'next' ? colors.accent : colors.label;
}

/** Positioned relative to a touch-sized square that is centred on the symbol. */
export function MapSymbolLabel({ symbol, label }: { symbol: MapSymbol; label: LabelLayout }): ReactElement {
  const colors = useMapColors();
  const { left, top, right, bottom } = label.bounds;

  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: left - symbol.screenPoint.x + MIN_TOUCH_SIZE / 2,
        top: top - symbol.screenPoint.y + MIN_TOUCH_SIZE / 2,
        width: right - left,
        height: bottom - top,
        justifyContent: VERTICAL_ALIGNMENTS[label.side],
        pointerEvents: 'none',
      }}
    >
      <Text
        variant="footnote"
        weight={symbol.kind === 'water' || symbol.kind === 'landmark' ? 'regular' : 'semibold'}
        lineHeight={LABEL_LINE_HEIGHT}
        color={getLabelColor(symbol, colors)}
        textAlign={TEXT_ALIGNMENTS[label.side]}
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

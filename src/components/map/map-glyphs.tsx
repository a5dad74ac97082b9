import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useMapColors } from '@/components/map/map-colors';
import { Text } from '@/components/ui/text';
import type { MapStop } from '@/device/maps';
import { applyOpacity } from '@/lib/theme';

type CircleGlyphProps = PropsWithChildren<{
  radius: number;
  fillColor: string;
  borderColor: string;
  borderWidth?: number;
  haloWidth?: number;
}>;

export function CircleGlyph(props: CircleGlyphProps): ReactElement {
  const { radius, fillColor, borderColor, borderWidth = 2, haloWidth = 0, children } = props;
  return (
    <View
      style={{
        width: 2 * radius,
        height: 2 * radius,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius,
        borderWidth,
        borderColor,
        backgroundColor: fillColor,
        boxShadow: haloWidth > 0 ? `0 0 0 ${haloWidth}px ${applyOpacity(fillColor, 0.22)}` : undefined,
        pointerEvents: 'none',
      }}
    >
      {children}
    </View>
  );
}

type StopGlyphProps = Pick<MapStop, 'number' | 'status'> & { radius: number };

export function StopGlyph({ number, status, radius }: StopGlyphProps): ReactElement {
  const { numberColor, ...circleColors } = useMapColors().stops[status];
  const isNext = status === 'next';
  return (
    <CircleGlyph radius={radius} haloWidth={isNext ? 5 : 0} {...circleColors}>
      <Text
        variant={isNext ? 'subtitle' : 'footnote'}
        weight="bold"
        language="en"
        color={numberColor}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </CircleGlyph>
  );
}

/** The halo is wider than any cluster, so the position stays visible under one. */
export function UserPositionGlyph(): ReactElement {
  const { userPosition } = useMapColors();
  return <CircleGlyph radius={10} fillColor={userPosition} borderColor="white" borderWidth={3} haloWidth={19} />;
}

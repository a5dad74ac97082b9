import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMapColors } from '@/components/map/map-colors';
import { SpotImage } from '@/components/spot/spot-image';
import type { Spot } from '@/services/api-types';

export const SPOT_MARKER_SIZE = { width: 62, height: 72 };

/** The selected spot: its image in a balloon whose tip is the bottom center of the view. */
export function SpotMarker({ spot }: { spot: Spot }): ReactElement {
  const { accent, outline } = useMapColors();
  return (
    <View {...SPOT_MARKER_SIZE}>
      <Svg {...SPOT_MARKER_SIZE}>
        <Path
          d="M31 70.5 22 58.6a29 29 0 1 1 18 0Z"
          fill={accent}
          stroke={outline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={31} cy={31} r={25} fill={outline} />
      </Svg>
      <View position="absolute" top={8} left={8} width={46} height={46} borderRadius="$pill" overflow="hidden">
        <SpotImage spot={spot} size="list" />
      </View>
    </View>
  );
}

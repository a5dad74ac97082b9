import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LocationPin } from '@/components/map/location-pin';
import { useColors } from '@/hooks/use-colors';

const TILE_SIZE = 80;
const STREETS_PATH = 'M-4 22 84 10M-4 66 84 56M16 -4 24 84M62 -4 68 84M20 42 -4 45M64 34 84 32M44 61 46 84';

/** A pin on a decorative street pattern, at the left of a saved location's row. */
export function PinTile(): ReactElement {
  const colors = useColors();

  return (
    <View
      width={TILE_SIZE}
      minHeight={TILE_SIZE}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentBackground"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STREETS_PATH} stroke={colors.cardBackground} strokeOpacity={0.8} strokeWidth={4} />
      </Svg>
      <View>
        <LocationPin />
      </View>
    </View>
  );
}

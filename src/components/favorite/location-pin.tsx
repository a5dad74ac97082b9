import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/lib/map-projection';

export function LocationPin({ width, height }: Size): ReactElement {
  const colors = useColors();

  return (
    <Svg width={width} height={height} viewBox="0 0 24 32">
      <Path d="M12 32C4 22.5 0 17.5 0 12a12 12 0 0 1 24 0c0 5.5-4 10.5-12 20Z" fill={colors.accent} />
      <Circle cx={12} cy={12} r={4.5} fill={colors.onAccent} />
    </Svg>
  );
}

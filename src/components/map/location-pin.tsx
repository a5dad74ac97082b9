import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMapColors } from '@/components/map/map-colors';

export const LOCATION_PIN_SIZE = { width: 34, height: 42 };

export function LocationPin(): ReactElement {
  const { accent, outline } = useMapColors();
  return (
    <Svg {...LOCATION_PIN_SIZE}>
      <Path
        d="M17 40.5C8 31 2 24.5 2 17a15 15 0 0 1 30 0c0 7.5-6 14-15 23.5Z"
        fill={accent}
        stroke={outline}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={17} cy={17} r={5.5} fill={outline} />
    </Svg>
  );
}

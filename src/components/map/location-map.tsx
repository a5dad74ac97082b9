import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { GuideMap } from '@/components/map/guide-map';
import { useMapColors } from '@/components/map/map-colors';
import type { Coordinates } from '@/lib/geo';
import { NO_INSETS } from '@/lib/map-camera';

const LOCATION_ZOOM = 13.4;
const PIN_SIZE = { width: 34, height: 42 };

function LocationPin(): ReactElement {
  const { accent, outline } = useMapColors();
  return (
    <Svg {...PIN_SIZE}>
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

/** A small, non-interactive map with one pin. */
export function LocationMap({ coordinates, height }: { coordinates: Coordinates; height: number }): ReactElement {
  return (
    <View height={height} borderRadius="$card" overflow="hidden">
      <GuideMap
        cameraTarget={{ coordinates: [coordinates], maxZoom: LOCATION_ZOOM }}
        insets={NO_INSETS}
        isInteractive={false}
        marker={{ coordinates, size: PIN_SIZE, element: <LocationPin /> }}
      />
    </View>
  );
}

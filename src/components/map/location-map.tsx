import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { GuideMap } from '@/components/map/guide-map';
import { LOCATION_PIN_SIZE, LocationPin } from '@/components/map/location-pin';
import { useSpots } from '@/hooks/use-catalog';
import type { Coordinates } from '@/lib/geo';
import { getLocationZoom, NO_INSETS } from '@/lib/map-camera';

/** A small, non-interactive map with one pin. */
export function LocationMap({ coordinates, height }: { coordinates: Coordinates; height: number }): ReactElement {
  const maxZoom = getLocationZoom(coordinates, useSpots());

  return (
    <View height={height} borderRadius="$card" overflow="hidden">
      <GuideMap
        cameraTarget={{ coordinates: [coordinates], maxZoom }}
        insets={NO_INSETS}
        isInteractive={false}
        marker={{ coordinates, size: LOCATION_PIN_SIZE, element: <LocationPin /> }}
      />
    </View>
  );
}

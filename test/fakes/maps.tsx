import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapsCapability, MapViewProps } from '@/device/maps';

export type FakeMaps = MapsCapability & {
  /** Returns the props of the most recently rendered map. */
  getLatestProps: () => MapViewProps | undefined;
};

/** Renders every pin as a button named "Pin: <title>", without clustering. */
export function createFakeMaps(): FakeMaps {
  const renderedProps: MapViewProps[] = [];

  function MapView(props: MapViewProps): ReactElement {
    useEffect(() => {
      renderedProps.push(props);
    });

    return (
      <View testID="map">
        <Pressable testID="map-background" onPress={props.onBackgroundPress} />
        {props.pins?.map((pin) => (
          <Pressable
            key={pin.spotId}
            role="button"
            aria-label={`Pin: ${pin.title}`}
            onPress={() => props.onSpotPress?.(pin.spotId)}
          />
        ))}
      </View>
    );
  }

  return { MapView, getLatestProps: () => renderedProps.at(-1) };
}

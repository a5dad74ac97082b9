import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationPin } from '@/components/favorite/location-pin';
import { SavedLocationCard } from '@/components/favorite/saved-location-card';
import { GuideMap } from '@/components/map/guide-map';
import { BackButton } from '@/components/ui/back-button';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import type { CameraTarget, MapInsets } from '@/device/maps';
import { usePosition, usePositionTracking } from '@/hooks/use-position';
import { useSavedLocations } from '@/hooks/use-saved-locations';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/lib/theme';

const PIN_SIZE = { width: 33, height: 44 };
const STREET_ZOOM = 16;
/** The camera includes the user only within this distance, so that the saved location's streets stay readable. */
const MAX_FRAMED_DISTANCE_METERS = 5000;

function SavedLocationMap({ location, insets }: { location: Coordinates; insets: MapInsets }): ReactElement {
  const position = usePosition();
  const [cameraTarget] = useState<CameraTarget>(() => {
    const isUserNear = position !== null && getDistanceMeters(position, location) <= MAX_FRAMED_DISTANCE_METERS;
    return { coordinates: isUserNear ? [location, position] : [location], maxZoom: STREET_ZOOM };
  });

  return (
    <GuideMap
      isInteractive
      cameraTarget={cameraTarget}
      insets={insets}
      marker={{ coordinates: location, size: PIN_SIZE, element: <LocationPin {...PIN_SIZE} /> }}
      userPosition={position}
    />
  );
}

export function SavedLocationScreen({ savedLocationId }: { savedLocationId: string }): ReactElement {
  const topInset = useSafeAreaInsets().top + CARD_GAP;
  const bottomInset = useBottomInset();
  const [cardHeight, setCardHeight] = useState<number | null>(null);
  usePositionTracking();

  // After a deletion the screen keeps its last content while it slides away.
  const storedLocation = useSavedLocations().find(({ id }) => id === savedLocationId);
  const [location, setLocation] = useState(storedLocation);
  if (storedLocation && storedLocation !== location) setLocation(storedLocation);
  if (!location) return <NotFoundScreen />;

  return (
    <View flex={1}>
      {cardHeight !== null && (
        <SavedLocationMap
          location={location}
          insets={{ top: topInset + MIN_TOUCH_SIZE, bottom: bottomInset + cardHeight }}
        />
      )}
      <View position="absolute" top={topInset} left="$pageInset">
        <BackButton variant="floating" />
      </View>
      <View
        testID="saved-location-card"
        position="absolute"
        left="$pageInset"
        right="$pageInset"
        bottom={bottomInset}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <SavedLocationCard location={location} />
      </View>
    </View>
  );
}

import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SavedLocationCard } from '@/components/favorite/saved-location-card';
import { GuideMap } from '@/components/map/guide-map';
import { LOCATION_PIN_SIZE, LocationPin } from '@/components/map/location-pin';
import { BackButton, navigateBack } from '@/components/ui/back-button';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import type { CameraTarget, MapInsets } from '@/device/maps';
import { useSpots } from '@/hooks/use-catalog';
import { usePosition, usePositionTracking } from '@/hooks/use-position';
import { useSavedLocationActions, useSavedLocations } from '@/hooks/use-saved-locations';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import { getLocationZoom } from '@/lib/map-camera';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/lib/theme';
import type { SavedLocation } from '@/services/api-types';

/** The camera includes the user only within this distance, so that the saved location's streets stay readable. */
const MAX_FRAMED_DISTANCE_METERS = 5000;
const WALKING_ZOOM = 14;

function SavedLocationMap({ location, insets }: { location: Coordinates; insets: MapInsets }): ReactElement {
  const position = usePosition();
  const spots = useSpots();
  const [cameraTarget] = useState<CameraTarget>(() => {
    const isUserNear = position !== null && getDistanceMeters(position, location) <= MAX_FRAMED_DISTANCE_METERS;
    return isUserNear
      ? { coordinates: [location, position], maxZoom: WALKING_ZOOM }
      : { coordinates: [location], maxZoom: getLocationZoom(location, spots) };
  });

  return (
    <GuideMap
      isInteractive
      cameraTarget={cameraTarget}
      insets={insets}
      marker={{ coordinates: location, size: LOCATION_PIN_SIZE, element: <LocationPin /> }}
      userPosition={position}
    />
  );
}

export function SavedLocationScreen({ savedLocationId }: { savedLocationId: string }): ReactElement {
  const topInset = useSafeAreaInsets().top + CARD_GAP;
  const bottomInset = useBottomInset();
  const [cardHeight, setCardHeight] = useState<number | null>(null);
  usePositionTracking();

  const { deleteLocation } = useSavedLocationActions();
  // Keeps the content on screen while the screen slides away.
  const [deletedLocation, setDeletedLocation] = useState<SavedLocation>();
  const location = useSavedLocations().find(({ id }) => id === savedLocationId) ?? deletedLocation;

  function deleteAndGoBack(savedLocation: SavedLocation): void {
    setDeletedLocation(savedLocation);
    deleteLocation(savedLocation);
    navigateBack();
  }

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
        position="absolute"
        left="$pageInset"
        right="$pageInset"
        bottom={bottomInset}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <SavedLocationCard location={location} onDelete={() => deleteAndGoBack(location)} />
      </View>
    </View>
  );
}

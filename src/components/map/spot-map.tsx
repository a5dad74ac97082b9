import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SavePositionButton } from '@/components/favorite/save-position-button';
import { GuideMap } from '@/components/map/guide-map';
import { LocateButton } from '@/components/map/locate-button';
import { SPOT_MARKER_SIZE, SpotMarker } from '@/components/map/spot-marker';
import { SpotRow } from '@/components/spot/spot-row';
import type { CameraTarget } from '@/device/maps';
import { useLanguage } from '@/hooks/use-language';
import { usePosition } from '@/hooks/use-position';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import type { Coordinates } from '@/lib/geo';
import { createMapPin } from '@/lib/pin-clusters';
import { CARD_GAP, ROW_IMAGE_SIZE, SHADOWS } from '@/lib/theme';
import type { Spot } from '@/services/api-types';

/** The search field and the chips that float over the top of the map. */
const SEARCH_HEADER_HEIGHT = 100;
const NEIGHBORHOOD_ZOOM = 14;
const MAX_FITTED_RESULT_COUNT = 6;
/** From Izumo Taisha to Yonago. Fitting the outlying spots too would leave the lakes too small to recognize. */
const REGION_EXTENT: Coordinates[] = [
  { lat: 35.36, lng: 132.69 },
  { lat: 35.55, lng: 133.35 },
];

function createCameraTarget(coordinates: Coordinates[]): CameraTarget {
  return { coordinates, maxZoom: NEIGHBORHOOD_ZOOM };
}

/** A name or a city narrows the result to one area. A genre does not, so it leaves the camera where the user put it. */
function isNarrowResult(spots: Spot[]): boolean {
  const cityCount = new Set(spots.map(({ city }) => city)).size;
  return cityCount === 1 || (spots.length > 0 && spots.length <= MAX_FITTED_RESULT_COUNT);
}

/** Fills the search screen with clustered pins, the selected pin's card and the position buttons. */
export function SpotMap({ spots }: { spots: Spot[] }): ReactElement {
  const language = useLanguage();
  const position = usePosition();
  const topInset = useSafeAreaInsets().top + SEARCH_HEADER_HEIGHT;
  const tabBarInset = useTabBarInset();
  const [selectedSpotId, setSelectedSpotId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(ROW_IMAGE_SIZE.height);
  const [cameraTarget, setCameraTarget] = useState(() =>
    createCameraTarget(isNarrowResult(spots) ? spots : REGION_EXTENT),
  );

  const resultKey = spots
    .map(({ id }) => id)
    .sort()
    .join();
  const [previousResultKey, setPreviousResultKey] = useState(resultKey);
  if (resultKey !== previousResultKey) {
    setPreviousResultKey(resultKey);
    if (isNarrowResult(spots)) setCameraTarget(createCameraTarget(spots));
  }

  const selectedSpot = spots.find(({ id }) => id === selectedSpotId);
  const bottomInset = tabBarInset + (selectedSpot ? cardHeight : 0);

  function selectSpot(spotId: string | null): void {
    Keyboard.dismiss();
    setSelectedSpotId(spotId);
  }

  return (
    <View flex={1}>
      <GuideMap
        cameraTarget={cameraTarget}
        insets={{ top: topInset, bottom: bottomInset }}
        isInteractive
        pins={spots.filter(({ id }) => id !== selectedSpotId).map((spot) => createMapPin(spot, language))}
        marker={
          selectedSpot && {
            coordinates: selectedSpot,
            size: SPOT_MARKER_SIZE,
            element: <SpotMarker spot={selectedSpot} />,
          }
        }
        userPosition={position}
        onSpotPress={selectSpot}
        onBackgroundPress={() => selectSpot(null)}
      />
      <YStack position="absolute" right="$pageInset" bottom={bottomInset + CARD_GAP} gap={10}>
        <SavePositionButton />
        <LocateButton onLocate={(coordinates) => setCameraTarget(createCameraTarget([coordinates]))} />
      </YStack>
      {selectedSpot && (
        <View
          position="absolute"
          left="$pageInset"
          right="$pageInset"
          bottom={tabBarInset}
          borderRadius="$card"
          boxShadow={SHADOWS.card}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <SpotRow spot={selectedSpot} />
        </View>
      )}
    </View>
  );
}

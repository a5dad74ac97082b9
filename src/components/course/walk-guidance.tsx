import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CourseMap } from '@/components/course/course-map';
import { StopListButton } from '@/components/course/stop-list-button';
import { WalkHeader } from '@/components/course/walk-header';
import { WalkNotice } from '@/components/course/walk-notice';
import { WalkPanel } from '@/components/course/walk-panel';
import { LocateButton } from '@/components/map/locate-button';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import type { CameraTarget } from '@/device/maps';
import { useArrivalDetection, useCourseWalk } from '@/hooks/use-course-walk';
import { usePosition } from '@/hooks/use-position';
import type { CourseWalk, WalkStop } from '@/lib/course-walk';
import type { Coordinates } from '@/lib/geo';
import { CARD_GAP, PAGE_INSET, RADII } from '@/lib/theme';

const MAX_WALK_ZOOM = 15.7;
/** Keeps the stops clear of the map's buttons. */
const SIDE_PADDING = 72;
/** Includes room for a notice, which can appear after the camera has been fitted. */
const MIN_HEADER_HEIGHT = 96;

type WalkGuidanceProps = { course: CourseWalk['course']; nextStop: WalkStop; onEnd: () => void };

function createCameraTarget(coordinates: Coordinates[]): CameraTarget {
  return { coordinates, maxZoom: MAX_WALK_ZOOM, sidePadding: SIDE_PADDING };
}

/** Returns the spots from the stop before `nextStop` to the second stop after it. */
function getSurroundingSpots(stops: WalkStop[], nextStop: WalkStop): Coordinates[] {
  return stops
    .filter(({ number }) => number >= nextStop.number - 1 && number <= nextStop.number + 2)
    .map(({ spot }) => spot);
}

/** A walk in progress. The camera moves whenever the next stop changes. */
export function WalkGuidance({ course, nextStop, onEnd }: WalkGuidanceProps): ReactElement {
  const { stops } = useCourseWalk();
  const position = usePosition();
  const headerTop = useSafeAreaInsets().top + CARD_GAP;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cameraTarget, setCameraTarget] = useState(() => createCameraTarget(getSurroundingSpots(stops, nextStop)));
  const [targetStopIndex, setTargetStopIndex] = useState(nextStop.stopIndex);
  useArrivalDetection();

  if (targetStopIndex !== nextStop.stopIndex) {
    setTargetStopIndex(nextStop.stopIndex);
    setCameraTarget(createCameraTarget(getSurroundingSpots(stops, nextStop)));
  }

  return (
    <FontScaleLimit>
      <View flex={1} backgroundColor="$pageBackground">
        <YStack
          position="absolute"
          zIndex={1}
          top={headerTop}
          left="$pageInset"
          right="$pageInset"
          gap="$cardGap"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <WalkHeader title={course.title} onEnd={onEnd} />
          <WalkNotice />
        </YStack>
        <View flex={1}>
          <CourseMap
            polyline={course.polyline}
            stops={stops}
            cameraTarget={cameraTarget}
            insets={{ top: headerTop + Math.max(headerHeight, MIN_HEADER_HEIGHT), bottom: RADII.sheet }}
            isInteractive
            userPosition={position}
            onSpotPress={openSpotDetail}
          />
          <YStack position="absolute" right="$pageInset" bottom={RADII.sheet + PAGE_INSET} gap={10}>
            <StopListButton stopSpotIds={course.stopSpotIds} stops={stops} />
            <LocateButton onLocate={(origin) => setCameraTarget(createCameraTarget([origin, nextStop.spot]))} />
          </YStack>
        </View>
        <WalkPanel nextStop={nextStop} />
      </View>
    </FontScaleLimit>
  );
}

import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CourseMap, getCourseCameraTarget } from '@/components/course/course-map';
import { StopListButton } from '@/components/course/stop-list-button';
import { WalkHeader } from '@/components/course/walk-header';
import { WalkNotice } from '@/components/course/walk-notice';
import { WalkPanel } from '@/components/course/walk-panel';
import { LocateButton } from '@/components/map/locate-button';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { useArrivalDetection, useCourseWalk } from '@/hooks/use-course-walk';
import { usePosition } from '@/hooks/use-position';
import type { CourseWalk, WalkStop } from '@/lib/course-walk';
import type { Coordinates } from '@/lib/geo';
import { CARD_GAP, PAGE_INSET, RADII } from '@/lib/theme';

const MAX_LEG_ZOOM = 15.7;
/** Keeps the stops clear of the map's buttons. */
const SIDE_PADDING = 72;
/** Includes room for a notice, which can appear after the camera has been fitted. */
const MIN_HEADER_HEIGHT = 96;

type WalkGuidanceProps = { course: CourseWalk['course']; nextStop: WalkStop; onEnd: () => void };

/** A walk in progress. The map opens on the whole course, and shows the next leg whenever the next stop changes. */
export function WalkGuidance({ course, nextStop, onEnd }: WalkGuidanceProps): ReactElement {
  const { stops, previousStop } = useCourseWalk();
  const position = usePosition();
  const headerTop = useSafeAreaInsets().top + CARD_GAP;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cameraTarget, setCameraTarget] = useState(() => ({
    ...getCourseCameraTarget(course.polyline, stops),
    sidePadding: SIDE_PADDING,
  }));
  const [targetStopIndex, setTargetStopIndex] = useState(nextStop.stopIndex);
  useArrivalDetection();

  function showLegFrom(origin: Coordinates): void {
    setCameraTarget({ coordinates: [origin, nextStop.spot], maxZoom: MAX_LEG_ZOOM, sidePadding: SIDE_PADDING });
  }

  if (targetStopIndex !== nextStop.stopIndex) {
    setTargetStopIndex(nextStop.stopIndex);
    showLegFrom((previousStop ?? nextStop).spot);
  }

  return (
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
          <LocateButton onLocate={showLegFrom} />
        </YStack>
      </View>
      <WalkPanel nextStop={nextStop} />
    </View>
  );
}

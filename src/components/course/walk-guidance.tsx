import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CourseMap, getCourseCameraTarget, MAX_COURSE_ZOOM } from '@/components/course/course-map';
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
import { CARD_GAP, MIN_TOUCH_SIZE, PAGE_INSET, RADII } from '@/lib/theme';

type WalkGuidanceProps = { course: CourseWalk['course']; nextStop: WalkStop; onEnd: () => void };

/** A walk in progress. The map opens on the whole course, and shows the next leg whenever the next stop changes. */
export function WalkGuidance({ course, nextStop, onEnd }: WalkGuidanceProps): ReactElement {
  const { stops, previousStop } = useCourseWalk();
  const position = usePosition();
  const headerTop = useSafeAreaInsets().top + CARD_GAP;
  const [headerHeight, setHeaderHeight] = useState(MIN_TOUCH_SIZE);
  const [cameraTarget, setCameraTarget] = useState(() => getCourseCameraTarget(course.polyline, stops));
  const [targetStopIndex, setTargetStopIndex] = useState(nextStop.stopIndex);
  useArrivalDetection();

  function showLegFrom(origin: Coordinates): void {
    setCameraTarget({ coordinates: [origin, nextStop.spot], maxZoom: MAX_COURSE_ZOOM });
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
          insets={{ top: headerTop + headerHeight, bottom: RADII.sheet }}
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

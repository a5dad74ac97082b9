import { View } from '@tamagui/core';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPASS_STRIP_HEIGHT, CompassStrip } from '@/components/ar/compass-strip';
import { EdgeHints } from '@/components/ar/edge-hints';
import { GENRE_FILTER_HEIGHT, GenreFilter } from '@/components/ar/genre-filter';
import { GroupSheet } from '@/components/ar/group-sheet';
import { LabelLayer } from '@/components/ar/label-layer';
import { getLabelHeight } from '@/components/ar/label-metrics';
import { Radar } from '@/components/ar/radar';
import { RangeControls } from '@/components/ar/range-controls';
import { ViewerNotice } from '@/components/ar/viewer-notice';
import { ViewerStatus } from '@/components/ar/viewer-status';
import { GradientScrim } from '@/components/ui/gradient-scrim';
import { useDevice } from '@/device/device-context';
import { useArQuery } from '@/hooks/use-ar-query';
import { useArView } from '@/hooks/use-ar-view';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { getLabelStack, type LabelArea } from '@/lib/ar-label-geometry';
import { type ArTarget, layOutArTargets } from '@/lib/ar-layout';
import { getArViewport } from '@/lib/ar-projection';

const LABEL_AREA_MARGIN = 4;

/** The camera with its overlays. The labels get the height that the controls leave, so they never overlap them. */
export function ArViewer({ onSensorsUnavailable }: { onSensorsUnavailable: () => void }): ReactElement {
  const { camera } = useDevice();
  const cameraStatus = useCameraStatus('back');
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const { width, height, fontScale } = useWindowDimensions();
  const query = useArQuery();
  // Starting from the area's known top keeps labels from changing rows once it has been measured.
  const areaTop = insets.top + COMPASS_STRIP_HEIGHT + GENRE_FILTER_HEIGHT + LABEL_AREA_MARGIN;
  const [labelArea, setLabelArea] = useState<LabelArea>({ y: areaTop, height: height / 2 });
  const [group, setGroup] = useState<{ targets: ArTarget[]; isOpen: boolean }>({ targets: [], isOpen: false });

  const viewport = getArViewport({ width, height });
  const stack = getLabelStack(labelArea, getLabelHeight(fontScale), viewport);
  const targets = query
    ? layOutArTargets(query, { rowCount: stack.rowCount, fieldOfViewDegrees: viewport.fieldOfViewDegrees })
    : [];
  const { view, tilt, pose } = useArView({ targets, viewport, onSensorsUnavailable });

  return (
    <View flex={1} paddingTop={insets.top} paddingBottom={tabBarInset}>
      {cameraStatus.isMounted && <camera.CameraPreview facing="back" onError={cameraStatus.reportError} />}
      <GradientScrim edge="top" height={areaTop} opacity={0.7} />

      <CompassStrip headingDegrees={pose.headingDegrees} viewport={viewport} />
      <GenreFilter
        trailing={<Radar targets={targets} view={view} viewport={viewport} headingDegrees={pose.headingDegrees} />}
      />

      <NativeView
        testID="ar-area"
        style={{ flex: 1, marginVertical: LABEL_AREA_MARGIN, overflow: 'hidden' }}
        onLayout={(event) => setLabelArea(event.nativeEvent.layout)}
      >
        {view && (
          <LabelLayer
            view={view}
            pose={pose}
            stack={stack}
            area={labelArea}
            onOpenGroup={(groupedTargets) => setGroup({ targets: groupedTargets, isOpen: true })}
          />
        )}
        <ViewerStatus hasTargets={targets.length > 0} tilt={tilt} />
      </NativeView>

      <View gap="$cardGap" paddingHorizontal="$pageInset">
        {targets.length > 0 && <EdgeHints view={view} headingDegrees={pose.headingDegrees} />}
        <ViewerNotice hasCameraFailed={cameraStatus.hasFailed} onRetryCamera={cameraStatus.clearError} />
        <RangeControls />
      </View>

      <GroupSheet
        {...group}
        headingDegrees={pose.headingDegrees}
        onClose={() => setGroup({ ...group, isOpen: false })}
      />
    </View>
  );
}

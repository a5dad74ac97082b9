import { Theme, View } from '@tamagui/core';
import { type ReactElement, useState } from 'react';

import { AccessBoundary } from '@/components/ar/access-boundary';
import { ArViewer } from '@/components/ar/ar-viewer';
import { DirectionList } from '@/components/ar/direction-list';
import { ViewerSkeleton } from '@/components/ar/viewer-skeleton';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { useIsForeground } from '@/hooks/use-is-screen-active';
import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { useWakeLock } from '@/hooks/use-wake-lock';

/** The camera view, or the same targets as a list for a screen reader or a phone without working sensors. */
function ArContent({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }): ReactElement {
  const isForeground = useIsForeground();
  const [hasSensorFailure, setHasSensorFailure] = useState(false);
  useWakeLock();

  // The sensors are tried again when the user returns to the app, possibly from the system settings.
  if (hasSensorFailure && !isForeground) setHasSensorFailure(false);

  if (isScreenReaderEnabled || hasSensorFailure) return <DirectionList hasSensorFailure={hasSensorFailure} />;
  return <ArViewer onSensorsUnavailable={() => setHasSensorFailure(true)} />;
}

export function ArScreen(): ReactElement {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  return (
    <Theme name="dark">
      <LightStatusBar />
      <View flex={1} overflow="hidden" backgroundColor="$pageBackground">
        <CatalogBoundary skeleton={<ViewerSkeleton />}>
          <AccessBoundary isCameraRequired={!isScreenReaderEnabled}>
            <ArContent isScreenReaderEnabled={isScreenReaderEnabled} />
          </AccessBoundary>
        </CatalogBoundary>
      </View>
    </Theme>
  );
}

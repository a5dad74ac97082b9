import { View } from '@tamagui/core';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { PriorityNotice } from '@/components/ar/priority-notice';
import { RangeControls } from '@/components/ar/range-controls';
import { openTargetDetail } from '@/components/ar/target-navigation';
import { TargetRow } from '@/components/ar/target-row';
import { ViewerStatus } from '@/components/ar/viewer-status';
import { GenreChips } from '@/components/spot/filter-chips';
import { CardList } from '@/components/ui/card-list';
import { Notice } from '@/components/ui/notice';
import { Screen, TabHeader } from '@/components/ui/screen';
import { useDevice } from '@/device/device-context';
import { useArQuery } from '@/hooks/use-ar-query';
import { useArSettings } from '@/hooks/use-ar-settings';
import { useCompassReadings } from '@/hooks/use-compass-heading';
import { usePermission } from '@/hooks/use-permission';
import { findTargetsInRange } from '@/lib/ar-layout';
import { getClockPosition } from '@/lib/clock-position';
import { DECLINATION_DEGREES, getSignedAngleDegrees } from '@/lib/geo';

/** Half an hour on the clock face. A screen reader repeats a row whenever its text changes. */
const HEADING_STEP_DEGREES = 15;

/** Returns the true heading of a phone held flat, updated in steps, or null without a compass. */
function useSteppedHeading(): number | null {
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  useCompassReadings(({ magneticHeadingDegrees }) => {
    const nextDegrees = magneticHeadingDegrees + DECLINATION_DEGREES;
    const turnDegrees = headingDegrees === null ? Infinity : getSignedAngleDegrees(headingDegrees, nextDegrees);
    if (Math.abs(turnDegrees) >= HEADING_STEP_DEGREES) setHeadingDegrees(nextDegrees);
  });

  return headingDegrees;
}

function SensorFailureNotice(): ReactElement {
  const { t } = useTranslation();
  const { links, motion } = useDevice();
  const { status } = usePermission(motion);

  if (status !== 'denied') return <Notice icon={Compass} message={t('ar.notice.noCompass')} />;
  const action = { label: t('common.settings'), onPress: () => void links.openSettings() };
  return <Notice icon={Compass} message={t('ar.notice.motionDenied')} action={action} />;
}

/** The viewer's targets as a list, nearest first, with their directions in words. */
export function DirectionList({ hasSensorFailure }: { hasSensorFailure: boolean }): ReactElement {
  const { t } = useTranslation();
  const { genre, setGenre } = useArSettings();
  const query = useArQuery();
  const headingDegrees = useSteppedHeading();
  const arrowHeadingDegrees = useDerivedValue(() => headingDegrees ?? 0);

  return (
    <Screen>
      <TabHeader title={t('ar.list.title')} />
      <View paddingHorizontal="$pageInset" paddingBottom={4}>
        <RangeControls />
      </View>
      <GenreChips value={genre} onChange={setGenre} />
      <CardList
        data={query ? findTargetsInRange(query) : []}
        scrollResetKey={genre ?? undefined}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: target }) => (
          <TargetRow
            target={target}
            headingDegrees={arrowHeadingDegrees}
            clockPosition={
              headingDegrees === null ? undefined : getClockPosition(target.bearingDegrees, headingDegrees)
            }
            onPress={openTargetDetail}
          />
        )}
        ListHeaderComponent={
          <View gap="$cardGap" paddingBottom="$cardGap">
            {hasSensorFailure && <SensorFailureNotice />}
            <PriorityNotice />
          </View>
        }
        ListEmptyComponent={<ViewerStatus hasTargets={false} />}
      />
    </Screen>
  );
}

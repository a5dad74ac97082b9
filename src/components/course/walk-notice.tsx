import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationNotice } from '@/components/spot/location-notice';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { PinnedNotice } from '@/components/ui/notice';
import { useCourseWalk } from '@/hooks/use-course-walk';
import { useLanguage } from '@/hooks/use-language';
import { usePosition } from '@/hooks/use-position';
import { isAccurateForArrival } from '@/lib/course-walk';
import { getDistanceMeters } from '@/lib/geo';
import { getLocalizedText } from '@/lib/localized-text';

const ARRIVAL_NOTICE_RADIUS_METERS = 80;

/** Says why arrival cannot be detected, or names the stop that the user has just reached. */
export function WalkNotice(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const position = usePosition();
  const { previousStop } = useCourseWalk();
  const reachedSpot = previousStop?.status === 'reached' ? previousStop.spot : null;

  if (position && !isAccurateForArrival(position.accuracyMeters)) {
    return <PinnedNotice icon={LocateOff} message={t('course.walk.weakSignal')} />;
  }

  if (position && reachedSpot && getDistanceMeters(position, reachedSpot) <= ARRIVAL_NOTICE_RADIUS_METERS) {
    return (
      <PinnedNotice
        tone="success"
        icon={CircleCheck}
        message={t('course.walk.arrived', { name: getLocalizedText(reachedSpot.name, language) })}
        action={{ label: t('course.walk.details'), onPress: () => openSpotDetail(reachedSpot.id) }}
      />
    );
  }

  return <LocationNotice fallbackMessage={t('course.walk.manualArrival')} />;
}

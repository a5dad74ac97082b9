import CarFront from 'lucide-react-native/icons/car-front';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinnedNotice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { useDevice } from '@/device/device-context';
import { useArSettings } from '@/hooks/use-ar-settings';
import { usePosition, usePositionTracking } from '@/hooks/use-position';

const WEAK_SIGNAL_ACCURACY_METERS = 100;

/** Shows only the most important notice that applies, which leaves a small phone room for labels. */
export function PriorityNotice({ sensorNotice }: { sensorNotice?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { isPassengerNoticeVisible, dismissPassengerNotice } = useArSettings();
  const { isApproximate } = usePositionTracking();
  const position = usePosition();

  if (isPassengerNoticeVisible) {
    const action = { label: t('ar.notice.dismiss'), onPress: dismissPassengerNotice };
    return <PinnedNotice tone="accent" icon={CarFront} message={t('ar.notice.passenger')} action={action} />;
  }
  if (isApproximate) {
    const action = { label: t('common.settings'), onPress: () => void links.openSettings() };
    return <PinnedNotice icon={LocateOff} message={t('ar.notice.approximate')} action={action} />;
  }
  if (position && position.accuracyMeters > WEAK_SIGNAL_ACCURACY_METERS) {
    return <PinnedNotice icon={Satellite} message={t('ar.notice.weakSignal')} />;
  }
  return sensorNotice ?? <OfflineBanner marginHorizontal={0} marginVertical={0} />;
}

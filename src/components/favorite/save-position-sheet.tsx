import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddLocationSheet } from '@/components/favorite/add-location-sheet';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/device/device-context';
import { usePosition, usePositionTracking } from '@/hooks/use-position';
import { formatDistance } from '@/lib/format';

const MAX_GOOD_ACCURACY_METERS = 100;
/** `formatDistance` rounds to this step, and an accuracy of 0 m would be untrue. */
const MIN_DISPLAYED_ACCURACY_METERS = 10;
const SUGGESTION_KEYS = ['hotel', 'parking', 'meeting'] as const;

/** States how accurate the position is, or what prevents getting one. */
function PositionNotice(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, requestPermission } = usePositionTracking();
  const accuracyMeters = Math.max(usePosition()?.accuracyMeters ?? 0, MIN_DISPLAYED_ACCURACY_METERS);

  switch (status) {
    case 'checking':
    case 'locating':
      return <Notice icon={LocateFixed} tone="accent" message={t('common.location.locating')} />;
    case 'available': {
      const tone = accuracyMeters > MAX_GOOD_ACCURACY_METERS ? 'warning' : 'success';
      return (
        <Notice
          icon={LocateFixed}
          tone={tone}
          message={t('favorite.position.accuracy', { distance: formatDistance(accuracyMeters) })}
        />
      );
    }
    case 'undetermined': {
      const action = { label: t('common.allow'), onPress: () => void requestPermission() };
      return <Notice icon={LocateFixed} tone="accent" message={t('favorite.position.undetermined')} action={action} />;
    }
    case 'denied': {
      const action = { label: t('common.openSettings'), onPress: () => void links.openSettings() };
      return <Notice icon={LocateOff} message={t('favorite.position.denied')} action={action} />;
    }
    case 'servicesOff':
    case 'timeout':
      return <Notice icon={LocateOff} message={t(`favorite.position.${status}`)} />;
  }
}

export function SavePositionSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();

  return (
    <AddLocationSheet
      {...sheetProps}
      title={t('favorite.location.savePosition')}
      coordinates={position}
      initialLabel=""
      suggestions={SUGGESTION_KEYS.map((key) => t(`favorite.location.suggestions.${key}`))}
    >
      <PositionNotice />
    </AddLocationSheet>
  );
}

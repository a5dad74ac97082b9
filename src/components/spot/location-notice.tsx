import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinnedNotice } from '@/components/ui/notice';
import { useDevice } from '@/device/device-context';
import { useListOrigin, usePositionTracking } from '@/hooks/use-position';
import { isInsideRegion } from '@/lib/region';

/**
 * Explains why distances are unavailable, or that the user is outside the region; otherwise renders nothing.
 * `fallbackMessage` is a sentence that says what the screen does without a position.
 */
export function LocationNotice({ fallbackMessage }: { fallbackMessage: string }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, requestPermission } = usePositionTracking();
  const origin = useListOrigin();

  if (status === 'checking') return null;
  if (status === 'locating')
    return <PinnedNotice tone="accent" icon={LocateFixed} message={t('common.location.locating')} />;
  if (status === 'available') {
    return origin && !isInsideRegion(origin) ? (
      <PinnedNotice icon={Globe} message={t('common.location.outsideRegion')} />
    ) : null;
  }

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void links.openSettings() }
      : {
          label: t(status === 'undetermined' ? 'common.allow' : 'common.retry'),
          onPress: () => void requestPermission(),
        };

  return (
    <PinnedNotice icon={LocateOff} message={t(`common.location.${status}`, { fallbackMessage })} action={action} />
  );
}

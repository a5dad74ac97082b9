import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetiredStopsNotice } from '@/components/course/retired-stops-notice';
import { StopRow } from '@/components/course/stop-row';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import type { WalkStop } from '@/lib/course-walk';

/** A map button that opens a sheet with the status of every stop. */
export function StopListButton({ stopSpotIds, stops }: { stopSpotIds: string[]; stops: WalkStop[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openStop(spotId: string): void {
    setIsOpen(false);
    openSpotDetail(spotId);
  }

  return (
    <>
      <IconButton
        icon={ListOrdered}
        label={t('course.walk.showStops')}
        variant="floating"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} isScrollable title={t('course.stops')} onClose={() => setIsOpen(false)}>
        <RetiredStopsNotice stopSpotIds={stopSpotIds} />
        {stops.map((stop) => (
          <StopRow key={stop.stopIndex} stop={stop} stopCount={stops.length} onPress={openStop} />
        ))}
      </Sheet>
    </>
  );
}

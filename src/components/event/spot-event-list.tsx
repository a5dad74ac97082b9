import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/event/event-row';
import { CardSection } from '@/components/ui/card-section';
import { useCurrentEvents } from '@/hooks/use-current-events';

export function SpotEventList({ spotId }: { spotId: string }): ReactElement | null {
  const { t } = useTranslation();
  const events = useCurrentEvents().filter(({ venueSpotId }) => venueSpotId === spotId);
  if (events.length === 0) return null;

  return (
    <CardSection title={t('event.atSpot')}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </CardSection>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/event/event-row';
import { CardSection } from '@/components/ui/card-section';
import { useCurrentEvents } from '@/hooks/use-current-events';
import { useJapanDate } from '@/hooks/use-japan-date';
import { getWeekEvents } from '@/lib/event-schedule';

const MAX_EVENT_COUNT = 3;

export function ThisWeekEvents(): ReactElement | null {
  const { t } = useTranslation();
  const events = getWeekEvents(useCurrentEvents(), useJapanDate());
  if (events.length === 0) return null;

  return (
    <CardSection title={t('event.thisWeek')} onSeeAll={() => router.navigate('/events')}>
      {events.slice(0, MAX_EVENT_COUNT).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </CardSection>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventDetailScreen } from '@/components/event/event-detail-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useEvents } from '@/hooks/use-catalog';

export default function EventDetailRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useEvents().find(({ id }) => id === eventId);
  return event ? <EventDetailScreen event={event} /> : <NotFoundScreen />;
}

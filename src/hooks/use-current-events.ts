import { useEvents } from '@/hooks/use-catalog';
import { useJapanDate } from '@/hooks/use-japan-date';
import { getCurrentEvents } from '@/lib/event-schedule';
import type { GuideEvent } from '@/services/api-types';

/** Returns ongoing and upcoming events. They are filtered on the device, so a cached event expires offline too. */
export function useCurrentEvents(): GuideEvent[] {
  return getCurrentEvents(useEvents(), useJapanDate());
}

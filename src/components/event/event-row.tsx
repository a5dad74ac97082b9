import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDateBlock } from '@/components/event/event-date-block';
import { EventImage } from '@/components/event/event-image';
import { Badge } from '@/components/ui/badge';
import { FeatureCard } from '@/components/ui/feature-card';
import { Icon } from '@/components/ui/icon';
import { IconLabel } from '@/components/ui/icon-label';
import { ContentText, Text } from '@/components/ui/text';
import { useSpot } from '@/hooks/use-catalog';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { formatEventDates, isEventOngoing } from '@/lib/event-schedule';
import { getLocalizedText } from '@/lib/localized-text';
import type { GuideEvent } from '@/services/api-types';

export function EventRow({ event, isFeatured }: { event: GuideEvent; isFeatured?: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useJapanDate();
  const venue = useSpot(event.venueSpotId);
  const isOngoing = isEventOngoing(event, today);
  const { start, end } = formatEventDates(event, today, language);
  const cityName = t(`common.city.${event.city}`);

  return (
    <FeatureCard
      testID={`event-row-${event.id}`}
      image={isFeatured && <EventImage venue={venue} />}
      onPress={() => router.navigate({ pathname: '/events/[eventId]', params: { eventId: event.id } })}
    >
      <XStack alignItems="center" gap={12}>
        <EventDateBlock date={event.startDate} isHighlighted={isOngoing} />
        <YStack flex={1} gap={3}>
          <ContentText text={event.title} variant="subtitle" />
          <XStack alignItems="center" flexWrap="wrap" columnGap={8} rowGap={2}>
            <Text variant="footnote">{start === end ? start : t('common.range', { start, end })}</Text>
            {isOngoing && <Badge label={t('event.ongoing')} />}
          </XStack>
          <IconLabel
            icon={MapPin}
            label={venue ? `${getLocalizedText(venue.name, language)} · ${cityName}` : cityName}
          />
        </YStack>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </XStack>
    </FeatureCard>
  );
}

import { XStack, YStack } from '@tamagui/stacks';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDateBlock } from '@/components/event/event-date-block';
import { EventImage } from '@/components/event/event-image';
import { LocationMap } from '@/components/map/location-map';
import { OpenInMapsButton } from '@/components/spot/open-in-maps-button';
import { SpotRow } from '@/components/spot/spot-row';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { DetailLayout } from '@/components/ui/detail-layout';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ContentText, Text } from '@/components/ui/text';
import { useSpot } from '@/hooks/use-catalog';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { useShareItem } from '@/hooks/use-share-item';
import { hasEventEnded, isEventOngoing } from '@/lib/event-schedule';
import { formatDate } from '@/lib/format';
import { getLocalizedText } from '@/lib/localized-text';
import type { GuideEvent, LocalizedText, Spot } from '@/services/api-types';

function LabeledDate({ label, date }: { label: string; date: string }): ReactElement {
  const language = useLanguage();
  return (
    <YStack>
      <Text variant="footnote" color="$textSecondary">
        {label}
      </Text>
      <Text variant="subtitle">{formatDate(date, 'full', language)}</Text>
    </YStack>
  );
}

function EventDatesCard({ event: { startDate, endDate } }: { event: GuideEvent }): ReactElement {
  const { t } = useTranslation();
  const isOneDay = startDate === endDate;
  return (
    <XStack alignItems="center" gap={14} padding={12} borderRadius="$card" backgroundColor="$cardBackground">
      <EventDateBlock date={startDate} isHighlighted />
      <YStack flex={1} gap={6}>
        <LabeledDate label={t(isOneDay ? 'event.date' : 'event.startDate')} date={startDate} />
        {!isOneDay && <LabeledDate label={t('event.endDate')} date={endDate} />}
      </YStack>
    </XStack>
  );
}

function EventActions({ event, venue }: { event: GuideEvent; venue: Spot | undefined }): ReactElement {
  const { t } = useTranslation();
  const shareItem = useShareItem();
  return (
    <XStack gap="$cardGap">
      {venue && <OpenInMapsButton spot={venue} />}
      <Button
        flex={1}
        variant="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={() => shareItem({ collection: 'events', id: event.id, title: event.title })}
      />
    </XStack>
  );
}

function TextSection({ title, text }: { title: string; text: LocalizedText }): ReactElement | null {
  const language = useLanguage();
  if (getLocalizedText(text, language) === '') return null;
  return (
    <CardSection title={title}>
      <ContentText text={text} variant="paragraph" paddingHorizontal={4} isSelectable />
    </CardSection>
  );
}

export function EventDetailScreen({ event }: { event: GuideEvent }): ReactElement {
  const { t } = useTranslation();
  const today = useJapanDate();
  const venue = useSpot(event.venueSpotId);

  return (
    <DetailLayout hero={<EventImage venue={venue} />} title={event.title}>
      <YStack gap={12} paddingHorizontal="$pageInset">
        <YStack gap={6} paddingHorizontal={4}>
          <ContentText role="heading" text={event.title} variant="display" />
          <XStack alignItems="center" gap={8}>
            <Text color="$textSecondary">{t(`common.city.${event.city}`)}</Text>
            {isEventOngoing(event, today) && <Badge label={t('event.ongoing')} />}
          </XStack>
        </YStack>
        {hasEventEnded(event, today) && <Notice icon={CalendarX} message={t('event.ended')} />}
        <EventDatesCard event={event} />
        <EventActions event={event} venue={venue} />
        <OfflineBanner marginHorizontal={0} marginVertical={0} />
        <TextSection title={t('event.about')} text={event.description} />
        {venue && (
          <CardSection title={t('event.venue')}>
            <SpotRow spot={venue} />
            <LocationMap coordinates={venue} height={180} />
          </CardSection>
        )}
        <TextSection title={t('event.source')} text={event.sourceNote} />
      </YStack>
    </DetailLayout>
  );
}

import { XStack, YStack } from '@tamagui/stacks';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GenreIcon } from '@/components/spot/genre-icon';
import { SpotSecondaryName } from '@/components/spot/spot-name';
import { Icon } from '@/components/ui/icon';
import { LocalPickBadge } from '@/components/ui/local-pick-badge';
import { Notice } from '@/components/ui/notice';
import { ContentText, Text } from '@/components/ui/text';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useDistanceLabel } from '@/hooks/use-position';
import { useActiveClosure, useFormatClosure, useOpeningLabel } from '@/hooks/use-spot-status';
import { isAffectedByHoliday } from '@/lib/opening-hours';
import type { Spot } from '@/services/api-types';

function CurrentStatus({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const today = useJapanDate();
  const closure = useActiveClosure(spot);
  const openingLabel = useOpeningLabel(spot);
  const formatClosure = useFormatClosure();

  if (closure) return <Notice tone="danger" icon={TriangleAlert} message={formatClosure(closure)} />;
  if (!openingLabel) return null;

  return (
    <>
      <XStack alignItems="center" gap={8}>
        <Icon icon={Clock} size={16} color={openingLabel.tone} />
        <Text weight="semibold" color={`$${openingLabel.tone}`} flex={1}>
          {openingLabel.label}
        </Text>
      </XStack>
      {isAffectedByHoliday(spot.openingHours, today) && (
        <Notice icon={CalendarClock} message={t('spot.hours.holidayNotice')} />
      )}
    </>
  );
}

/** The top of spot detail: names, genre, city, distance, and whether the spot is open. */
export function SpotSummary({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(spot);
  const metadata = [t(`common.genre.${spot.genre}`), t(`common.city.${spot.city}`), distanceLabel].filter(Boolean);

  return (
    <YStack gap={8} paddingHorizontal={16}>
      <YStack>
        <ContentText role="heading" text={spot.name} variant="display" />
        <SpotSecondaryName spot={spot} variant="paragraph" />
      </YStack>
      <XStack alignItems="center" gap={8} flexWrap="wrap">
        <GenreIcon genre={spot.genre} size={16} />
        <Text color="$textSecondary" flexGrow={1} maxWidth="90%">
          {metadata.join(' · ')}
        </Text>
        {spot.localPick && <LocalPickBadge />}
      </XStack>
      <CurrentStatus spot={spot} />
    </YStack>
  );
}

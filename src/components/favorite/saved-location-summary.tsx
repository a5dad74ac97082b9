import { XStack, YStack } from '@tamagui/stacks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { DirectionArrow } from '@/components/ui/direction-arrow';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { usePosition } from '@/hooks/use-position';
import { useRejectedLocationIds } from '@/hooks/use-saved-locations';
import { formatDistance, formatTimestamp } from '@/lib/format';
import { getBearingDegrees, getDistanceMeters } from '@/lib/geo';
import type { SavedLocation } from '@/services/api-types';

/** Nearer than this, GPS noise makes the direction meaningless. */
const MIN_DIRECTION_DISTANCE_METERS = 10;

export type SavedLocationSummaryProps = { location: SavedLocation; headingDegrees: SharedValue<number> };

/** The label and the time of saving, with the distance and direction when the position is known. */
export function SavedLocationSummary({ location, headingDegrees }: SavedLocationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  const isRejected = useRejectedLocationIds().includes(location.id);
  const savedTime = formatTimestamp(Date.parse(location.createdAt), useLanguage());
  const distanceMeters = position ? getDistanceMeters(position, location) : 0;
  const hasDirection = distanceMeters >= MIN_DIRECTION_DISTANCE_METERS;
  const distanceLabel = hasDirection ? formatDistance(distanceMeters) : t('favorite.location.here');

  return (
    <XStack flexGrow={1} flexShrink={1} alignItems="center" gap={10} padding={12}>
      <YStack flex={1} gap={3}>
        <Text variant="subtitle">{location.label}</Text>
        <Text color="$textSecondary">{position ? `${distanceLabel} · ${savedTime}` : savedTime}</Text>
        {isRejected && (
          <XStack>
            <Badge icon={CloudOff} label={t('favorite.location.notSynced')} tone="warning" />
          </XStack>
        )}
      </YStack>
      {position && hasDirection && (
        <DirectionArrow
          bearingDegrees={getBearingDegrees(position, location)}
          headingDegrees={headingDegrees}
          size={44}
        />
      )}
    </XStack>
  );
}

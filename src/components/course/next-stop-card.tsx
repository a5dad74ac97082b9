import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotImage } from '@/components/spot/spot-image';
import { SpotSecondaryName } from '@/components/spot/spot-name';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { SpotStatusBadge } from '@/components/spot/spot-status-badge';
import { DirectionArrow } from '@/components/ui/direction-arrow';
import { Pressable } from '@/components/ui/pressable';
import { ContentText, Text } from '@/components/ui/text';
import { useCompassHeading } from '@/hooks/use-compass-heading';
import { usePosition } from '@/hooks/use-position';
import type { WalkStop } from '@/lib/course-walk';
import { formatDistance } from '@/lib/format';
import { getBearingDegrees, getDistanceMeters, type Coordinates } from '@/lib/geo';

function StopDirection({ target }: { target: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const position = usePosition();
  const headingDegrees = useCompassHeading();
  if (!position) return null;

  return (
    <XStack alignItems="center" gap={8} marginTop={4}>
      <DirectionArrow bearingDegrees={getBearingDegrees(position, target)} headingDegrees={headingDegrees} size={38} />
      <XStack flex={1} alignItems="baseline" flexWrap="wrap" columnGap={6}>
        <Text variant="heading" language="en">
          {formatDistance(getDistanceMeters(position, target))}
        </Text>
        <Text variant="footnote" color="$textSecondary">
          {t('course.walk.straightLine')}
        </Text>
      </XStack>
    </XStack>
  );
}

export function NextStopCard({
  stop: { spot, number },
  stopCount,
}: {
  stop: WalkStop;
  stopCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      testID="next-stop"
      flexDirection="row"
      minHeight={104}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$pageBackground"
      onPress={() => openSpotDetail(spot.id)}
    >
      <View width="30%">
        <SpotImage spot={spot} size="list" />
      </View>
      <YStack flex={1} justifyContent="center" paddingHorizontal={12} paddingVertical={9}>
        <Text aria-live="polite" variant="footnote" weight="semibold" color="$accent">
          {t('course.walk.nextStop', { number, total: stopCount })}
        </Text>
        <ContentText text={spot.name} variant="title" numberOfLines={2} />
        <XStack alignItems="center" flexWrap="wrap" columnGap={8} rowGap={2}>
          <SpotSecondaryName spot={spot} color="$textSecondary" numberOfLines={1} />
          <SpotStatusBadge spot={spot} />
        </XStack>
        <StopDirection target={spot} />
      </YStack>
    </Pressable>
  );
}

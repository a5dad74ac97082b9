import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { TargetIcon } from '@/components/ar/target-icon';
import { useDescribeTarget } from '@/components/ar/use-describe-target';
import { Badge } from '@/components/ui/badge';
import { DirectionArrow } from '@/components/ui/direction-arrow';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ArTarget } from '@/lib/ar-layout';
import { getCompassPoint } from '@/lib/geo';

type TargetRowProps = {
  target: ArTarget;
  headingDegrees: SharedValue<number>;
  /** From `getClockPosition`, when the direction is also to be given relative to the user. */
  clockPosition?: number;
  onPress: (target: ArTarget) => void;
};

export function TargetRow({ target, headingDegrees, clockPosition, onPress }: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const description = useDescribeTarget()(target);
  const { name, nameLanguage, category, distanceLabel, closureLabel } = description;
  const directions = [distanceLabel, t(`common.compassPoint.${getCompassPoint(target.bearingDegrees)}`)];
  if (clockPosition !== undefined) directions.push(t('ar.list.clockPosition', { hour: clockPosition }));

  return (
    <Pressable
      testID={`ar-row-${target.item.id}`}
      aria-label={[name, category, ...directions, closureLabel].filter(Boolean).join(', ')}
      flexDirection="row"
      alignItems="center"
      gap={12}
      padding={12}
      borderRadius="$card"
      backgroundColor="$cardBackground"
      onPress={() => onPress(target)}
    >
      <TargetIcon description={description} size={40} />
      <View flex={1} gap={2}>
        <Text variant="subtitle" language={nameLanguage}>
          {name}
        </Text>
        <Text color="$textSecondary">{directions.join(' · ')}</Text>
        {closureLabel !== null && (
          <XStack>
            <Badge tone="danger" label={closureLabel} />
          </XStack>
        )}
      </View>
      <DirectionArrow bearingDegrees={target.bearingDegrees} headingDegrees={headingDegrees} size={36} />
    </Pressable>
  );
}

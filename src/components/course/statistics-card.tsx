import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type Statistic = { icon: IconComponent; label: string; value: string };

export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <XStack paddingVertical={12} borderRadius="$card" backgroundColor="$cardBackground">
      {statistics.map(({ icon, label, value }, index) => (
        <YStack
          key={label}
          flex={1}
          alignItems="center"
          paddingHorizontal={4}
          borderLeftWidth={index === 0 ? 0 : StyleSheet.hairlineWidth}
          borderColor="$divider"
        >
          <Icon icon={icon} color="accent" />
          <Text variant="subtitle" textAlign="center" marginTop={5}>
            {value}
          </Text>
          <Text variant="footnote" color="$textSecondary" textAlign="center">
            {label}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A small icon and a value in a row's metadata line. */
export function IconLabel({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
  return (
    <XStack alignItems="center" gap={4} flexShrink={1}>
      <Icon icon={icon} size={14} color="textSecondary" />
      <Text variant="footnote" color="$textSecondary" flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export type Tone = 'accent' | 'success' | 'warning' | 'danger';

type BadgeProps = { label: string; tone?: Tone; icon?: IconComponent };

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  return (
    <XStack
      flexShrink={1}
      alignItems="center"
      gap={4}
      paddingHorizontal={7}
      paddingVertical={2}
      borderRadius="$badge"
      backgroundColor={`$${tone}Background`}
    >
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="footnote" weight="semibold" color={`$${tone}`} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

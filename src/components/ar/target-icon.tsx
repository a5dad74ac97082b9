import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import type { TargetDescription } from '@/components/ar/use-describe-target';
import { Icon } from '@/components/ui/icon';
import { THEME_COLORS } from '@/lib/theme';

/** A white icon on a disc. The disc has the light theme's color in both themes, for contrast with the icon. */
export function TargetIcon({ description, size }: { description: TargetDescription; size: number }): ReactElement {
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={THEME_COLORS.light[description.color]}
    >
      <Icon icon={description.icon} size={Math.round(size * 0.56)} color="white" />
    </View>
  );
}

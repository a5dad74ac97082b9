import { View, type ViewProps } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** A short white label on a dark tile, positioned over an image by `layoutProps`. */
export function ImageLabel({ label, ...layoutProps }: ViewProps & { label: string }): ReactElement {
  return (
    <View
      position="absolute"
      paddingHorizontal={8}
      paddingVertical={3}
      backgroundColor="$scrim"
      pointerEvents="none"
      {...layoutProps}
    >
      <Text variant="footnote" weight="semibold" color="$white" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

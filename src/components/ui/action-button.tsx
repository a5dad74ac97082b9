import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

type ActionButtonProps = PressableProps & { icon: IconComponent; label: string; isActive?: boolean };

/** A round icon above a caption. A detail screen's actions share one row. */
export function ActionButton({ icon, label, isActive, ...pressableProps }: ActionButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'text';

  return (
    <Pressable flexGrow={1} flexShrink={1} alignItems="center" gap={5} {...pressableProps}>
      <View
        width={48}
        height={48}
        borderRadius="$pill"
        alignItems="center"
        justifyContent="center"
        backgroundColor={isActive ? '$accentBackground' : '$controlBackground'}
      >
        <Icon icon={icon} size={22} color={color} isFilled={isActive} />
      </View>
      <Text
        variant="footnote"
        color={`$${color}`}
        minWidth={58}
        textAlign="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

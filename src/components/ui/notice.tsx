import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import type { Tone } from '@/components/ui/badge';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

export type NoticeProps = {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Limits system font scaling, for a notice that cannot scroll. */
  maxFontScale?: number;
};

/** An inline banner that explains a condition, with an optional action that resolves it. */
export function Notice({ icon, message, tone = 'warning', action, maxFontScale }: NoticeProps): ReactElement {
  return (
    <XStack
      aria-live="polite"
      minHeight="$touch"
      alignItems="center"
      gap={10}
      paddingHorizontal={12}
      borderRadius="$card"
      backgroundColor={`$${tone}Background`}
    >
      <Icon icon={icon} size={18} color={tone} />
      <Text maxFontSizeMultiplier={maxFontScale} color={`$${tone}`} flex={1} paddingVertical={10}>
        {message}
      </Text>
      {action && (
        <Pressable minHeight="$touch" minWidth="$touch" maxWidth="40%" justifyContent="center" onPress={action.onPress}>
          <Text
            maxFontSizeMultiplier={maxFontScale}
            weight="bold"
            color={`$${tone}`}
            textAlign="center"
            textDecorationLine="underline"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </XStack>
  );
}

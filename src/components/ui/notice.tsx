import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '@/components/ui/badge';
import { FontScaleLimit, useMaxFontScale } from '@/components/ui/font-scale-limit';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** At a font scale of 1. The action moves below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 140;

export type NoticeProps = {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** An inline banner that explains a condition, with an optional action that resolves it. */
export function Notice({ icon, message, tone = 'warning', action }: NoticeProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale() ?? Infinity);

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
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={10}>
        <Text
          color={`$${tone}`}
          flexGrow={1}
          flexShrink={1}
          flexBasis={MIN_MESSAGE_WIDTH * fontScale}
          paddingVertical={10}
        >
          {message}
        </Text>
        {action && (
          <Pressable
            minHeight="$touch"
            minWidth="$touch"
            maxWidth="100%"
            justifyContent="center"
            onPress={action.onPress}
          >
            <Text weight="bold" color={`$${tone}`} textAlign="center" textDecorationLine="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </XStack>
    </XStack>
  );
}

/** A notice outside any scroll view, where unlimited font scaling would cover the screen. */
export function PinnedNotice(props: NoticeProps): ReactElement {
  return (
    <FontScaleLimit>
      <Notice {...props} />
    </FontScaleLimit>
  );
}

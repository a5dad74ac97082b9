import { XStack } from '@tamagui/stacks';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { COMPACT_MAX_FONT_SCALE, RADII } from '@/lib/theme';

export type RowAction = {
  name: string;
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
};

function RowActionButtons({ actions, swipeable }: { actions: RowAction[]; swipeable: SwipeableMethods }): ReactElement {
  function runAction(action: RowAction): void {
    // A destructive action removes the row, and closing it would then update a gesture handler that no longer exists.
    if (!action.isDestructive) swipeable.close();
    action.onPress();
  }

  return (
    <XStack
      aria-hidden
      marginVertical={1}
      marginRight={1}
      borderTopRightRadius="$card"
      borderBottomRightRadius="$card"
      overflow="hidden"
    >
      {actions.map((action) => (
        <Pressable
          key={action.name}
          minWidth={76}
          paddingHorizontal={8}
          alignItems="center"
          justifyContent="center"
          gap={4}
          backgroundColor={action.isDestructive ? '$dangerFill' : '$bannerBackground'}
          onPress={() => runAction(action)}
        >
          <Icon icon={action.icon} color="white" />
          <Text variant="footnote" weight="semibold" color="$white" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {action.label}
          </Text>
        </Pressable>
      ))}
    </XStack>
  );
}

type SwipeableRowProps = PropsWithChildren<{ actions: RowAction[]; onPress: () => void }>;

/** A card that reveals `actions` on a left swipe. Screen readers offer them as the card's accessibility actions. */
export function SwipeableRow({ actions, onPress, children }: SwipeableRowProps): ReactElement {
  const { cardBackground } = useColors();
  // The card moves with the pointer, so the release that ends a swipe can also count as a press.
  const isSwipedRef = useRef(false);

  function handlePress(): void {
    if (!isSwipedRef.current) onPress();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onPress();
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={{ borderRadius: RADII.card }}
      childrenContainerStyle={{ backgroundColor: cardBackground }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <RowActionButtons actions={actions} swipeable={swipeable} />
      )}
    >
      <Pressable
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

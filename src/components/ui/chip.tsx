import { XStack } from '@tamagui/stacks';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HorizontalScroll, type ScrollViewHandle } from '@/components/ui/horizontal-scroll';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type ColorName, SHADOWS } from '@/lib/theme';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice among several, `checkbox` for an independent filter. */
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Adds a shadow, for use over a map. */
  isFloating?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  iconColor,
  isFloating,
  onLayout,
}: ChipProps): ReactElement {
  return (
    <Pressable role={role} aria-checked={isSelected} paddingVertical={6} onPress={onPress} onLayout={onLayout}>
      <XStack
        minHeight={32}
        minWidth="$touch"
        paddingHorizontal={13}
        gap={5}
        borderRadius="$pill"
        alignItems="center"
        justifyContent="center"
        backgroundColor={isSelected ? '$accent' : '$cardBackground'}
        boxShadow={isFloating ? SHADOWS.button : undefined}
      >
        {icon && <Icon icon={icon} size={16} color={isSelected ? 'onAccent' : iconColor} />}
        <Text weight={isSelected ? 'semibold' : 'regular'} color={isSelected ? '$onAccent' : '$text'}>
          {label}
        </Text>
      </XStack>
    </Pressable>
  );
}

type ChipGroupProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ({ value: Value } & Pick<ChipProps, 'label' | 'icon' | 'iconColor'>)[];
  value: Value;
  onChange: (value: Value) => void;
  isFloating?: boolean;
};

/** A scrolling row of chips, of which one is selected. Includes the page inset. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  isFloating,
}: ChipGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollViewHandle>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: layout.x + (layout.width - windowWidth) / 2, animated: !isMotionReduced });
  }

  return (
    <HorizontalScroll scrollRef={scrollRef} role="radiogroup" aria-label={label} gap="$cardGap">
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          isFloating={isFloating}
          onPress={() => onChange(optionValue)}
          onLayout={optionValue === value ? centerChip : undefined}
        />
      ))}
    </HorizontalScroll>
  );
}

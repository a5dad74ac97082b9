import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Includes the page inset, and scrolls when large text makes it wider than the screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <HorizontalScroll role="tablist">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            flexGrow={1}
            paddingVertical={4}
            onPress={() => onChange(option.value)}
          >
            <View
              minHeight={36}
              paddingHorizontal={11}
              borderRadius="$pill"
              alignItems="center"
              justifyContent="center"
              backgroundColor={isSelected ? '$controlBackground' : 'transparent'}
            >
              <Text weight="semibold" color={isSelected ? '$accent' : '$text'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </HorizontalScroll>
  );
}

import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { Language } from '@/services/api-types';

type RadioListProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
};

function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  if (!isSelected)
    return <View width={24} height={24} borderRadius="$pill" borderWidth={1.5} borderColor="$textSecondary" />;

  return (
    <View padding={4} borderRadius="$pill" backgroundColor="$accent">
      <Icon icon={Check} size={16} strokeWidth={3} color="onAccent" />
    </View>
  );
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <YStack
      role="radiogroup"
      aria-label={label}
      paddingLeft={16}
      borderRadius="$card"
      backgroundColor="$cardBackground"
    >
      {options.map((option, optionIndex) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            flexDirection="row"
            alignItems="center"
            minHeight={58}
            paddingRight={16}
            borderTopWidth={optionIndex === 0 ? 0 : StyleSheet.hairlineWidth}
            borderColor="$divider"
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="paragraph"
              language={option.language}
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? '$accent' : '$text'}
              flex={1}
            >
              {option.label}
            </Text>
            <RadioIndicator isSelected={isSelected} />
          </Pressable>
        );
      })}
    </YStack>
  );
}

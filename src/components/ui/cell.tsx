import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

/** A card of cells. Every cell draws a divider above itself, and the card clips the first. */
export function CellGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <YStack borderRadius="$card" overflow="hidden" backgroundColor="$cardBackground">
      <YStack marginTop={-StyleSheet.hairlineWidth}>{children}</YStack>
    </YStack>
  );
}

type CellProps = {
  icon?: IconComponent;
  title: string;
  description?: string;
  value?: string;
  /** Replaces the chevron of a cell that has `onPress`. Null suits an action that opens no screen. */
  trailingIcon?: IconComponent | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A cell without it is read-only. */
  onPress?: () => void;
};

export function Cell(props: CellProps): ReactElement {
  const { icon, title, description, value, trailingIcon = ChevronRight, isDestructive, isLoading, onPress } = props;
  const colors = useColors();

  const content = (
    <XStack alignItems="center" gap={14} paddingLeft={16}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <XStack
        flex={1}
        minHeight={58}
        alignItems="center"
        gap={8}
        paddingVertical={10}
        paddingRight={14}
        borderTopWidth={StyleSheet.hairlineWidth}
        borderColor="$divider"
      >
        <YStack flex={1} gap={2}>
          <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={8}>
            <Text variant="subtitle" weight="regular" flexShrink={1} color={isDestructive ? '$danger' : '$text'}>
              {title}
            </Text>
            {value !== undefined && <Text color="$textSecondary">{value}</Text>}
          </XStack>
          {description !== undefined && <Text color="$textSecondary">{description}</Text>}
        </YStack>
        {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
        {onPress && !isLoading && trailingIcon && <Icon icon={trailingIcon} size={18} color="textSecondary" />}
      </XStack>
    </XStack>
  );

  if (!onPress) return content;
  return (
    <Pressable disabled={isLoading} aria-busy={isLoading} onPress={onPress}>
      {content}
    </Pressable>
  );
}

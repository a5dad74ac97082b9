import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'controlBackground', foreground: 'text' },
  tinted: { background: 'accentBackground', foreground: 'accent' },
} as const;

const DISABLED_COLORS = { background: 'controlBackground', foreground: 'textSecondary' } as const;

type ButtonProps = PressableProps & {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANT_COLORS;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  disabled,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Pressable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={8}
      minHeight={52}
      paddingHorizontal={20}
      paddingVertical={8}
      borderRadius={26}
      backgroundColor={`$${background}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="subtitle" color={`$${foreground}`} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Pressable>
  );
}

/** An accent-colored label with a full-size touch target, for secondary actions such as "See all". */
export function TextButton({ label, ...pressableProps }: PressableProps & { label: string }): ReactElement {
  return (
    <Pressable
      minHeight="$touch"
      minWidth="$touch"
      paddingHorizontal={4}
      alignItems="center"
      justifyContent="center"
      {...pressableProps}
    >
      <Text weight="semibold" color={pressableProps.disabled ? '$textSecondary' : '$accent'}>
        {label}
      </Text>
    </Pressable>
  );
}

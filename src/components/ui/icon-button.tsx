import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { type ColorName, SHADOWS } from '@/lib/theme';

const VARIANT_STYLES = {
  /** On the page background. */
  card: { backgroundColor: '$cardBackground' },
  /** On a card, or on a camera screen's black band. */
  control: { backgroundColor: '$controlBackground' },
  /** Over a map. */
  floating: { backgroundColor: '$cardBackground', boxShadow: SHADOWS.button },
  /** Over an image or the camera. */
  scrim: { backgroundColor: '$scrim' },
  plain: {},
} as const;

export type IconButtonVariant = keyof typeof VARIANT_STYLES;

type IconButtonProps = PressableProps & {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: IconButtonVariant;
  iconColor?: ColorName;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'card',
  iconColor,
  isFilled,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const defaultIconColor = variant === 'scrim' ? 'white' : 'text';

  return (
    <Pressable
      aria-label={label}
      width="$touch"
      height="$touch"
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      {...VARIANT_STYLES[variant]}
      {...pressableProps}
    >
      <Icon icon={icon} size={22} color={iconColor ?? defaultIconColor} isFilled={isFilled} />
    </Pressable>
  );
}

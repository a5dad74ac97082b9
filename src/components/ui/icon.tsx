import type { ComponentType, ReactElement } from 'react';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme';

export type GlyphProps = { size: number; color: string; fill: string; strokeWidth: number };

/** A Lucide icon, or one of ours from `custom-icons`. */
export type IconComponent = ComponentType<GlyphProps>;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; isFilled?: boolean; strokeWidth?: number };

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled, strokeWidth = 2 }: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} strokeWidth={strokeWidth} />;
}

import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { GlyphProps } from '@/components/ui/icon';

/** The 24-unit grid and round strokes of Lucide, for the icons that it lacks. */
function IconCanvas({ size, color, strokeWidth, children }: PropsWithChildren<GlyphProps>): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

export function ToriiIcon(props: GlyphProps): ReactElement {
  return (
    <IconCanvas {...props}>
      <Path d="M2 4c6 1.7 14 1.7 20 0M4 10.5h16M7.5 5.2 6.5 21M16.5 5.2l1 15.8M12 5.5v5" />
    </IconCanvas>
  );
}

export function OnsenIcon(props: GlyphProps): ReactElement {
  return (
    <IconCanvas {...props}>
      <Path d="M4 13c-1.3.8-2 1.9-2 3 0 2.8 4.5 5 10 5s10-2.2 10-5c0-1.1-.7-2.2-2-3" />
      <Path d="M8 5.5c-2.4 3 1.8 5.5-.3 9M12.3 3c-3 4 2.2 8-.5 12.5M16.5 5.5c-2.4 3 1.8 5.5-.3 9" />
    </IconCanvas>
  );
}

export function WalkingIcon(props: GlyphProps): ReactElement {
  return (
    <IconCanvas {...props}>
      <Circle cx={13.5} cy={4} r={1.6} />
      <Path d="M7 21l3-5M15.5 21l-1-4.5-3.5-3 1.3-5.5M6.5 12.5l1.7-3.2L12.3 8l2.4 3.5 3.3 1" />
    </IconCanvas>
  );
}

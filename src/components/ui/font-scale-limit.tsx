import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';

import { PINNED_MAX_FONT_SCALE } from '@/lib/theme';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits system font scaling in `children`. For content that has a fixed size or cannot scroll out of view. */
export function FontScaleLimit({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns undefined outside a `FontScaleLimit`. */
export function useMaxFontScale(): number | undefined {
  return use(MaxFontScaleContext);
}

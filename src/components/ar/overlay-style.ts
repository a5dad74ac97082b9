import { applyOpacity, THEME_COLORS } from '@/lib/theme';

/** Behind controls over the camera. It is opaque enough for their secondary text against a white sky. */
export const OVERLAY_BACKGROUND = applyOpacity(THEME_COLORS.dark.cardBackground, 0.86);

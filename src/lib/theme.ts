const lightColors = {
  accent: '#C2255C',
  onAccent: '#FFFFFF',
  accentBackground: '#FBEAF0',
  text: '#111111',
  textSecondary: '#636363',
  success: '#1E7443',
  successBackground: '#E4F3EA',
  warning: '#8A5200',
  warningBackground: '#FDF0D5',
  danger: '#C92A2A',
  dangerBackground: '#FDEDED',
  dangerFill: '#C92A2A',
  pageBackground: '#F7F7F7',
  cardBackground: '#FFFFFF',
  controlBackground: '#EDEDED',
  divider: '#D9D9D9',
  /** Banners and toasts; dark in both themes. */
  bannerBackground: '#2A2A2A',
  /** Behind white labels on an image. */
  scrim: 'rgba(0, 0, 0, 0.58)',
  white: '#FFFFFF',
  black: '#000000',
  // One color per genre, keyed by the API's genre value.
  sight: '#3F6A9E',
  shrine_temple: '#AC4A34',
  food: '#8F611A',
  shop: '#7858A2',
  onsen: '#22737A',
  lodging: '#75605A',
  nature: '#46733F',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  accent: '#FB7299',
  onAccent: '#101010',
  accentBackground: '#38232A',
  text: '#FFFFFF',
  textSecondary: '#AAAAAA',
  success: '#6FCF97',
  successBackground: '#1D3126',
  warning: '#F2C066',
  warningBackground: '#382D17',
  danger: '#FF8787',
  dangerBackground: '#3B2020',
  pageBackground: '#101010',
  cardBackground: '#1C1C1C',
  controlBackground: '#2A2A2A',
  divider: '#333333',
  bannerBackground: '#333333',
  sight: '#8FB4E3',
  shrine_temple: '#EE9A84',
  food: '#DFB468',
  shop: '#BEA4E2',
  onsen: '#74C5CA',
  lodging: '#C4AEA6',
  nature: '#93C588',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };

export type ColorScheme = keyof typeof THEME_COLORS;

export const PAGE_INSET = 12;
export const CARD_GAP = 8;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
export const ROW_IMAGE_SIZE = { width: 124, height: 104 };
export const RADII = { badge: 6, card: 12, sheet: 18, pill: 999 };

export const SHADOWS = {
  tabBar: '0 0 10px rgba(0, 0, 0, 0.12)',
  button: '0 1px 5px rgba(0, 0, 0, 0.2)',
  card: '0 6px 24px rgba(0, 0, 0, 0.24)',
};

/** Limits system font scaling for labels in fixed-width columns, such as tabs. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
/** Limits system font scaling for text that cannot scroll out of the way, and for titles that are already large. */
export const PINNED_MAX_FONT_SCALE = 1.4;

/** Appends an alpha channel to a `#RRGGBB` color; `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type MantineThemeOverride,
  type VariantColorsResolver,
} from '@mantine/core';
import type { TFunction } from 'i18next';

const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

const LIGHT_COLORS = {
  accent: '#c2255c',
  'accent-background': '#fbeaf0',
  'on-accent': '#ffffff',
  text: '#111111',
  neutral: '#636363',
  'neutral-background': '#ededed',
  success: '#1e7443',
  'success-background': '#e3f3e9',
  warning: '#8a5200',
  'warning-background': '#fdf0d5',
  danger: '#c92a2a',
  'danger-background': '#fff0f0',
  page: '#f7f7f7',
  card: '#ffffff',
  divider: '#e3e3e3',
  sight: '#3f6a9e',
  shrine_temple: '#ac4a34',
  food: '#8f611a',
  shop: '#7858a2',
  onsen: '#22737a',
  lodging: '#75605a',
  nature: '#46733f',
};

type Palette = typeof LIGHT_COLORS;

const DARK_COLORS: Palette = {
  accent: '#fb7299',
  'accent-background': '#38232a',
  'on-accent': '#101010',
  text: '#ffffff',
  neutral: '#aaaaaa',
  'neutral-background': '#2a2a2a',
  success: '#6fcf97',
  'success-background': '#1b2f23',
  warning: '#f2c066',
  'warning-background': '#352a14',
  danger: '#ff8787',
  'danger-background': '#3a1f1f',
  page: '#101010',
  card: '#1c1c1c',
  divider: '#333333',
  sight: '#8fb4e3',
  shrine_temple: '#ee9a84',
  food: '#dfb468',
  shop: '#bea4e2',
  onsen: '#74c5ca',
  lodging: '#c4aea6',
  nature: '#93c588',
};

/** Mantine color names that are drawn with Kumoji's palette, which meets WCAG AA in both color schemes. */
const PALETTE_NAMES: Partial<Record<string, keyof Palette>> = {
  pink: 'accent',
  gray: 'neutral',
  green: 'success',
  yellow: 'warning',
  red: 'danger',
};

/** Returns a CSS value for a palette color that follows the color scheme. */
export function getColor(name: keyof Palette): string {
  return `var(--kumoji-${name})`;
}

function createCssVariables(palette: Palette): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--kumoji-${name}`, color])),
    '--mantine-color-body': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.neutral,
    '--mantine-color-placeholder': palette.neutral,
    '--mantine-color-error': palette.danger,
    '--mantine-color-anchor': palette.accent,
    '--mantine-color-pink-filled': palette.accent,
    '--mantine-color-pink-text': palette.accent,
    '--mantine-color-green-text': palette.success,
    '--mantine-color-yellow-text': palette.warning,
    '--mantine-color-red-text': palette.danger,
    '--mantine-primary-color-contrast': palette['on-accent'],
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createCssVariables(LIGHT_COLORS),
  dark: createCssVariables(DARK_COLORS),
});

const resolveVariantColors: VariantColorsResolver = (input) => {
  const defaults = defaultVariantColorsResolver(input);
  const name = PALETTE_NAMES[input.color ?? input.theme.primaryColor];
  if (!name) return defaults;

  const color = getColor(name);
  const tint = `var(--kumoji-${name}-background)`;
  switch (input.variant) {
    case 'filled':
      return {
        ...defaults,
        background: color,
        hover: `color-mix(in srgb, ${color}, ${getColor('text')} 12%)`,
        color: getColor('on-accent'),
      };
    case 'light':
      return { ...defaults, background: tint, hover: `color-mix(in srgb, ${tint}, ${getColor('card')} 40%)`, color };
    case 'subtle':
      return { ...defaults, hover: tint, color };
    default:
      return defaults;
  }
};

export function createEditorTheme(t: TFunction): MantineThemeOverride {
  const closeButtonProps = { 'aria-label': t('common.close'), size: 'lg' };
  const dialogStyles = { title: { fontSize: 18, fontWeight: 700 } };

  return createTheme({
    primaryColor: 'pink',
    primaryShade: 8,
    variantColorResolver: resolveVariantColors,
    fontFamily: FONT_FAMILY,
    headings: {
      fontFamily: FONT_FAMILY,
      sizes: { h1: { fontSize: '1.375rem' }, h2: { fontSize: '1rem' }, h3: { fontSize: '0.875rem' } },
    },
    defaultRadius: 6,
    cursorType: 'pointer',
    respectReducedMotion: true,
    components: {
      ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 36 } },
      Alert: { defaultProps: { radius: 8 } },
      Badge: { defaultProps: { variant: 'light', radius: 6, tt: 'none', fz: 12, fw: 600, h: 22, px: 8, lts: 0 } },
      Checkbox: { defaultProps: { iconColor: getColor('on-accent') } },
      Chip: { defaultProps: { variant: 'light' } },
      Drawer: { defaultProps: { position: 'right', closeButtonProps }, styles: dialogStyles },
      InputWrapper: {
        defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
        styles: { label: { fontSize: 12, fontWeight: 700 } },
      },
      Modal: { defaultProps: { centered: true, radius: 12, padding: 'lg', closeButtonProps }, styles: dialogStyles },
      NavLink: { defaultProps: { bdrs: 6, px: 8 }, styles: { label: { fontWeight: 600 } } },
      Notification: { defaultProps: { withBorder: true, closeButtonProps } },
      Popover: { defaultProps: { shadow: 'md' } },
      Select: { defaultProps: { clearSectionMode: 'clear', clearButtonProps: { 'aria-label': t('common.clear') } } },
      Switch: {
        defaultProps: { withThumbIndicator: false },
        styles: { label: { fontSize: 14, fontWeight: 700 }, description: { fontSize: 12 } },
      },
      Table: {
        defaultProps: { borderColor: getColor('divider'), highlightOnHoverColor: getColor('page') },
        styles: { th: { color: getColor('neutral'), fontSize: 12, fontWeight: 600 } },
      },
    },
  });
}

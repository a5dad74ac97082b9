import { hex as getContrastRatio } from 'wcag-contrast';

import { applyOpacity, type ColorName, THEME_COLORS } from '@/lib/theme';

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['pageBackground', ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger']],
  ['cardBackground', ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger']],
  ['controlBackground', ['text', 'textSecondary', 'accent']],
  ['accent', ['onAccent']],
  ['accentBackground', ['accent']],
  ['successBackground', ['success']],
  ['warningBackground', ['warning']],
  ['dangerBackground', ['danger']],
  ['dangerFill', ['white']],
  ['bannerBackground', ['white']],
];
const COLOR_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background] as const),
);

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

describe('applyOpacity', () => {
  it('appends a two-digit alpha channel', () => {
    expect(applyOpacity('#C2255C', 0.02)).toBe('#C2255C05');
  });
});

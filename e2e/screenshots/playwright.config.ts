import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/lib/taxonomy';
import type { Language } from '@/services/api-types';

import baseConfig from '../../playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

/** One project for each language, theme and size, named like `ko-dark-360`. */
export default defineConfig<{ language: Language }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  projects: LANGUAGES.flatMap((language) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        use: { language, locale: language, colorScheme, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ),
});

import { expect, type Page } from '@playwright/test';

import type { Language } from '@/services/api-types';

import type { PermissionName, PreviewControls } from '../../dev/preview-controls';
import { API_URL, PREVIEW_URL } from './environment';

export type LaunchOptions = {
  path?: string;
  /** Null starts at the language picker. */
  language?: Language | null;
  controls?: Partial<Omit<PreviewControls, 'permissions'>>;
  permissions?: Partial<Record<PermissionName, 'granted' | 'denied'>>;
};

const UNDETERMINED_PERMISSIONS = {
  location: 'undetermined',
  camera: 'undetermined',
  motion: 'undetermined',
  gallery: 'undetermined',
};

/** Drives the browser preview and its simulated phone. `page` must be narrower than 800 pixels. */
export function createPreviewApp(page: Page, defaultLanguage: Language = 'en') {
  async function waitUntilRendered() {
    await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible({ timeout: 60_000 });
  }

  return {
    /** Opens a fresh install. */
    async launch({ path = '/', language = defaultLanguage, controls, permissions }: LaunchOptions = {}) {
      const initialStorage = {
        'kumoji\\preferences': { version: 1, value: { language, appearance: 'system' } },
        'preview.controls': {
          version: 0,
          state: { apiBaseUrl: API_URL, ...controls, permissions: { ...UNDETERMINED_PERMISSIONS, ...permissions } },
        },
      };
      await page.addInitScript((values) => {
        for (const [key, value] of Object.entries(values)) localStorage[key] ??= JSON.stringify(value);
      }, initialStorage);
      await page.goto(PREVIEW_URL + path);
      await waitUntilRendered();
    },

    /** Starts the app again, keeping what it stored and the state of the controls. */
    async restart(path = '/') {
      await page.goto(PREVIEW_URL + path);
      await waitUntilRendered();
    },

    setControls: (controls: Partial<PreviewControls>) =>
      page.evaluate((changes) => void window.previewControls.setState(changes), controls),
    getControls: () => page.evaluate(() => window.previewControls.getState()),
  };
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;

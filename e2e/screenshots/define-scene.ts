import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';
import type { Language } from '@/services/api-types';

import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/preview-app';

/** Covers sheet, image and screen transitions. */
const TRANSITION_DURATION_MS = 700;

const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };
const LARGE_PHONE_INSETS = { top: 59, bottom: 34 };

export type SceneContext = { app: PreviewApp; page: Page; t: TFunction; language: Language };

/** Saves `screenshots/<project>/<test title>.png` once transitions have ended. */
export async function saveScreenshot(page: Page) {
  const { project, title } = test.info();
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${project.name}/${title}.png` });
}

/** Saves a screenshot of the state that `arrange` leaves on screen. */
export function defineScene(name: string, arrange: (context: SceneContext) => Promise<void>) {
  test(name, async ({ app, page, language, viewport }) => {
    const session = await page.context().newCDPSession(page);
    const insets = viewport?.width === 360 ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await arrange({ app, page, language, t: createI18n(language).t });

    await saveScreenshot(page);
  });
}

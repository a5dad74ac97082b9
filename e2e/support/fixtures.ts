import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/services/api-types';

import { createPreviewApp, type PreviewApp } from './preview-app';

/** Chromium logs every failed request, including those that a test provokes. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

type Fixtures = { language: Language; app: PreviewApp; consoleErrors: string[] };

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],

  app: ({ page, language }, provide) => provide(createPreviewApp(page, language)),

  /** Fails any test in which a page logs an error or throws. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX))
          errors.push(message.text());
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

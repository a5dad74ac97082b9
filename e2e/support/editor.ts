import type { Page } from '@playwright/test';

import { createEditorApi, createToken, type EditorApi } from './editor-api';
import { createEditorPage, type EditorPage } from './editor-page';
import { test as appTest, expect } from './fixtures';
import { createPreviewApp, type PreviewApp } from './preview-app';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const TABLET_VIEWPORT = { width: 820, height: 1180 };
const PHONE_VIEWPORT = { width: 390, height: 844 };

export type EditorFixtures = {
  /** Unique to the test. Items whose names contain it are retired afterwards. */
  suffix: string;
  /** An administrator account that only this test uses. */
  staffMember: { id: string; email: string };
  /** The editor in `page`, signed in as `staffMember`. */
  editor: EditorPage;
  /** The editor API, as another staff member. */
  api: EditorApi;
};

type SecondPageFixtures = {
  /** The editor in a browser with its own cookies, signed out. */
  colleague: EditorPage;
  /** The app, in a second page at phone size. */
  visitor: PreviewApp & { page: Page };
};

/** Shared by the tests of one worker. */
let administratorToken: string | undefined;

export const test = appTest.extend<EditorFixtures & SecondPageFixtures>({
  viewport: DESKTOP_VIEWPORT,
  // Actions would wait for each transition, and axe would measure the contrast of a dialog that is still fading in.
  contextOptions: { reducedMotion: 'reduce' },

  suffix: ({ api }, provide) => provide(api.suffix),

  api: async ({ request }, provide) => {
    administratorToken ??= await createToken('admin@example.test');
    const api = createEditorApi(request, administratorToken);
    await provide(api);
    await api.retireItems();
  },

  staffMember: async ({ api, suffix }, provide) => {
    const email = `staff-${suffix}@example.test`;
    const { id } = await api.sendRequest<{ id: string }>('POST', '/staff', { email, role: 'admin' });
    await provide({ id, email });
    await api.sendRequest('DELETE', `/staff/${id}`);
  },

  editor: async ({ page, language, staffMember }, provide) => {
    const editor = createEditorPage(page, language);
    await editor.createSession(await createToken(staffMember.email));
    await provide(editor);
  },

  colleague: async ({ browser }, provide) => {
    const page = await browser.newPage();
    await provide(createEditorPage(page));
    await page.close();
  },

  visitor: async ({ context }, provide) => {
    const page = await context.newPage();
    await page.setViewportSize(PHONE_VIEWPORT);
    await provide({ ...createPreviewApp(page), page });
  },
});

export { expect };

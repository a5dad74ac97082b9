import { expect, type Locator, type Page } from '@playwright/test';

import { en } from '../../server/editor/src/i18n/en';
import { ja } from '../../server/editor/src/i18n/ja';
import { fetchSignInCode } from './accounts';
import { API_URL } from './environment';

const CLICK_SUPPRESSION_MS = 50;

type UploadFiles = Parameters<Page['setInputFiles']>[1];

/** Drives the editor screens. `language` must match the locale of the page's context. */
export function createEditorPage(page: Page, language = 'en') {
  const labels = language === 'ja' ? ja : en;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getTextbox = (name: string) => page.getByRole('textbox', { name, exact: true });

  async function selectMenuItem(name: string) {
    await getButton(labels.form.moreActions).click();
    await page.getByRole('menuitem', { name }).click();
  }

  /** Presses Save and returns the server's response. */
  async function submitForm() {
    const response = page.waitForResponse((candidate) => ['POST', 'PUT'].includes(candidate.request().method()));
    await getButton(labels.form.save).click();
    return response;
  }

  return {
    page,
    labels,
    getButton,
    getTextbox,
    selectMenuItem,
    submitForm,

    openPath: (path: string) => page.goto(`${API_URL}/editor${path}`),

    async createSession(token: string) {
      const headers = { Authorization: `Bearer ${token}` };
      await page.request.post(`${API_URL}/admin/session`, { headers, failOnStatusCode: true });
    },

    async requestCode(email: string) {
      await getTextbox(labels.session.email).fill(email);
      await getButton(labels.session.sendCode).click();
      await getTextbox(labels.session.code).waitFor();
      return fetchSignInCode(email);
    },

    async submitCode(code: string) {
      await getTextbox(labels.session.code).fill(code);
      await getButton(labels.session.signIn).click();
    },

    async selectOption(name: string, option: string) {
      await page.getByRole('combobox', { name }).click();
      await page.getByRole('option', { name: option }).click();
    },

    async selectSpot(name: string, spotName: string) {
      await page.getByRole('combobox', { name }).fill(spotName);
      await page.getByRole('option', { name: spotName }).first().click();
    },

    async dragElement(element: Locator, offset: { x: number; y: number }) {
      await element.hover();
      const { x, y, width, height } = await element.evaluate((node) => node.getBoundingClientRect());
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
      await page.mouse.up();
      // dnd-kit suppresses clicks for a moment after a drop. A timer in the page fires after its timer.
      await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), CLICK_SUPPRESSION_MS);
    },

    uploadFiles: (files: UploadFiles) => page.locator('input[type=file]').setInputFiles(files),

    setPublished: (isPublished: boolean) =>
      page.getByRole('switch', { name: labels.form.publish, exact: true }).setChecked(isPublished),

    /** Saves the form, expects success and returns the item's ID. */
    async saveForm() {
      const response = await submitForm();
      expect(response.ok(), await response.text()).toBe(true);
      const { id } = (await response.json()) as { id: string };
      await page.waitForURL(`**/${id}`);
      await expect(page.getByText(labels.form.unsavedChanges)).toBeHidden();
      return id;
    },

    async retireItem() {
      await selectMenuItem(labels.retirement.retire);
      await getButton(labels.retirement.retire).click();
      await page.getByText(labels.retirement.alertTitle).waitFor();
    },
  };
}

export type EditorPage = ReturnType<typeof createEditorPage>;

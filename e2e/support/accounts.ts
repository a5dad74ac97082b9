import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';
import { createApiClient } from '@/services/api-client';
import { createHttpClient } from '@/services/http-client';
import type { FakeApi } from '@test/fake-api';

import { API_URL } from './environment';

/** The real server, or the fake API. */
export type Backend = Partial<Pick<FakeApi, 'httpAdapter'>> & {
  getSignInCode: (email: string) => string | Promise<string>;
};

export function generateEmail() {
  return `visitor-${randomUUID().slice(0, 8)}@example.test`;
}

/** Returns the code in the latest message that the development server's SMTP sink received for `email`. */
export async function fetchSignInCode(email: string) {
  const response = await fetch(`${API_URL}/dev/sign-in-codes?email=${encodeURIComponent(email)}`);
  const { items } = (await response.json()) as { items: { code: string }[] };
  if (!items[0]) throw new Error(`No sign-in code was delivered to ${email}`);
  return items[0].code;
}

export const REAL_BACKEND: Backend = { getSignInCode: fetchSignInCode };

/** Returns the app's own API client. */
export function createClient({ httpAdapter }: Backend, token: string | null = null) {
  const httpClient = createHttpClient({
    baseUrl: API_URL,
    adapter: httpAdapter,
    getLanguage: () => 'en',
    onReachabilityChange: () => undefined,
    onUnauthorized: () => undefined,
  });
  return createApiClient(httpClient, token);
}

/** Signs in through the API, as another device would. */
export async function createSignedInClient(email: string, backend = REAL_BACKEND) {
  const anonymousClient = createClient(backend);
  await anonymousClient.requestSignInCode(email, 'en');
  const { token } = await anonymousClient.verifySignInCode(email, await backend.getSignInCode(email));
  return createClient(backend, token);
}

/** Completes the email step, which must be on screen, and returns the code input. */
export async function submitEmail(page: Page, email: string, t: TFunction = createI18n('en').t) {
  await page.getByRole('textbox', { name: t('account.email.label') }).fill(email);
  await page.getByRole('button', { name: t('account.email.submit') }).click();
  const codeInput = page.getByRole('textbox', { name: t('account.code.label') });
  await codeInput.waitFor();
  return codeInput;
}

/** Completes both sign-in steps, starting at the email step. */
export async function completeSignIn(page: Page, email: string, t?: TFunction) {
  const codeInput = await submitEmail(page, email, t);
  await codeInput.fill(await fetchSignInCode(email));
  await codeInput.waitFor({ state: 'detached' });
}

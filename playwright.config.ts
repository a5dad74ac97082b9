import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_URL, USES_RUNNING_SERVERS } from './e2e/support/environment';

const SERVER_OPTIONS = {
  cwd: __dirname,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const WEB_SERVERS = [
  {
    ...SERVER_OPTIONS,
    command: 'npm run build:editor --prefix server && tsx e2e/support/start-api.mts',
    env: { PORT: new URL(API_URL).port },
    url: `${API_URL}/health`,
  },
  {
    ...SERVER_OPTIONS,
    command: `npm run export:preview && sirv dev/dist --single --quiet --port ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
  },
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: USES_RUNNING_SERVERS ? [] : WEB_SERVERS,
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type PropsWithChildren } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import type { Language } from '@/services/api-types';
import { createAppStores } from '@/store/create-app-stores';

import { installFakeAppState } from './app-state';
import { createFakeApi, type FakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';

export const API_BASE_URL = 'https://kumoji.test';

type RenderAppOptions = {
  device?: FakeDevice;
  api?: FakeApi;
  initialUrl?: string;
  /** Null leaves the stored preference as it is, so a new device shows the language picker. */
  language?: Language | null;
  /** Called each time React commits a render. */
  onRender?: () => void;
};

/** Advances the fake timers, and runs the promises and renders that result. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this role and accessible name, and waits for what follows at once. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Launches the whole app with fake timers, and waits for its first sync. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { device = createFakeDevice(), api = createFakeApi(), initialUrl = '/', language = 'en' } = options;
  installFakeAppState();
  const stores = createAppStores({ device, apiBaseUrl: API_BASE_URL, httpAdapter: api.httpAdapter });
  if (language) stores.preferences.getState().setLanguage(language);

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders device={device} stores={stores}>
        <Profiler id="app" onRender={() => options.onRender?.()}>
          {children}
        </Profiler>
      </AppProviders>
    );
  }

  const router = await renderRouter('src/app', { initialUrl, wrapper: Providers });
  await advanceTime(0);
  return { device, api, stores, getPathname: () => router.getPathname() };
}

/** Ends the running app and launches it again, with only what it stored on `device`. */
export async function restartApp(options: RenderAppOptions & { device: FakeDevice }) {
  await screen.unmount();
  return renderApp({ language: null, ...options });
}

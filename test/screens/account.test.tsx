import { act, fireEvent, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createFakeApi, type FakeApiContent } from '@test/fake-api';
import { SERVER_ERROR_RESPONSE } from '@test/fake-api/connection';
import { createFakeDevice } from '@test/fake-device';
import { SOCIAL_PROVIDER } from '@test/fixtures';
import { EMAIL, launchStores, signIn } from '@test/launch-stores';
import { advanceTime, pressControl, renderApp } from '@test/render-app';
import { CASTLE, MUSEUM, SPOTS } from '@test/spot-fixtures';

const CASTLE_URL = '/spots/matsue-castle';

const linkListenerSpy = jest.spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'addEventListener');

async function renderSignedIn(initialUrl: string, content: FakeApiContent = { spots: SPOTS }) {
  const api = createFakeApi(content);
  const device = createFakeDevice();
  await signIn(launchStores(api, device), api);
  return renderApp({ api, device, initialUrl });
}

async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function submitEmail(email = EMAIL) {
  await enterText('Email address', email);
  await pressControl('button', 'Send code');
}

describe('sign-in', () => {
  it('acceptance 8: shows 3 favorites after merging 2 anonymous ones with 2 in the account', async () => {
    const api = createFakeApi({ spots: SPOTS });
    api.getAccount(EMAIL).favorites = [CASTLE, MUSEUM].map(({ id, updatedAt }) => ({ spotId: id, addedAt: updatedAt }));
    await renderApp({ api, initialUrl: '/search' });
    await pressControl('button', 'Add Matsue Castle to favorites');
    await pressControl('button', 'Add Izumo Taisha to favorites');
    await act(() => router.push('/sign-in'));

    await submitEmail();
    await enterText('6-digit code', api.getSignInCode(EMAIL));

    await pressControl('tab', 'Favorites');
    expect(screen.getAllByTestId(/^spot-row-/)).toHaveLength(3);
  });

  it('rejects a malformed address', async () => {
    await renderApp({ initialUrl: '/sign-in' });

    await submitEmail('visitor@example');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when a valid address is submitted', async () => {
    await renderApp({ initialUrl: '/sign-in' });
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await submitEmail();

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('shows "needs connection" and keeps the address after a network failure', async () => {
    const { api } = await renderApp({ initialUrl: '/sign-in' });
    api.setNetworkBehavior('offline');

    await submitEmail();

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it.each([429, 502])("shows the server's message for a %i", async (status) => {
    const { api } = await renderApp({ initialUrl: '/sign-in' });
    api.setNetworkBehavior({ status, body: { code: 'any', message: 'Please try again in 5 min.' } });

    await submitEmail();

    expect(screen.getByText('Please try again in 5 min.')).toBeOnTheScreen();
  });

  it('shows "code invalid" for a wrong code', async () => {
    await renderApp({ initialUrl: '/sign-in' });
    await submitEmail();

    await enterText('6-digit code', '000000');

    expect(screen.getByText(/Code invalid/)).toBeOnTheScreen();
  });

  it('submits the same code again after a network failure', async () => {
    const { api, stores } = await renderApp({ initialUrl: '/sign-in' });
    await submitEmail();
    api.setNetworkBehavior('offline');
    await enterText('6-digit code', api.getSignInCode(EMAIL));
    api.setNetworkBehavior('online');

    await pressControl('button', 'Sign in');

    expect(stores.session.getState().session?.user.email).toBe(EMAIL);
  });

  it('sends a new code once the countdown has ended', async () => {
    const { api } = await renderApp({ initialUrl: '/sign-in' });
    await submitEmail();
    await advanceTime(30_000);

    await pressControl('button', 'Send a new code');

    expect(api.requests.filter(({ path }) => path === '/auth/code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  });
});

describe('Like', () => {
  it('acceptance 9: shows N+1 and then N after two taps', async () => {
    await renderSignedIn(CASTLE_URL);

    await pressControl('button', 'Like (20)');
    await pressControl('button', 'Remove like (21)');

    expect(screen.getByText('Like 20')).toBeOnTheScreen();
  });

  it('completes after an anonymous user signs in', async () => {
    const { api } = await renderApp({ api: createFakeApi({ spots: SPOTS }), initialUrl: CASTLE_URL });
    await pressControl('button', 'Like (20)');

    await submitEmail();
    await enterText('6-digit code', api.getSignInCode(EMAIL));

    expect(screen.getByRole('button', { name: 'Remove like (21)' })).toBeOnTheScreen();
  });

  it('rolls back with a message when the server fails', async () => {
    const { api } = await renderSignedIn(CASTLE_URL);
    api.setNetworkBehavior(SERVER_ERROR_RESPONSE);

    await pressControl('button', 'Like (20)');

    expect(screen.getByText('Like 20')).toBeOnTheScreen();
    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it("switches the interface and the user's uiLanguage to Korean", async () => {
    const { api } = await renderSignedIn('/settings');
    await pressControl('button', /Language/);

    await pressControl('radio', '한국어');

    expect(screen.getByText('로그아웃')).toBeOnTheScreen();
    expect(api.getAccount(EMAIL).user.uiLanguage).toBe('ko');
  });

  it('stores the chosen appearance', async () => {
    const { stores } = await renderApp({ initialUrl: '/settings' });
    await pressControl('button', /Appearance/);

    await pressControl('radio', 'Dark');

    expect(stores.preferences.getState().appearance).toBe('dark');
  });

  it('shows a changed display name', async () => {
    await renderSignedIn('/settings');
    await pressControl('button', 'Display name');
    await enterText('Name', 'Traveler');

    await pressControl('button', 'Save');

    expect(screen.getByText('Traveler')).toBeOnTheScreen();
  });

  it('keeps a typed display name when saving it fails', async () => {
    const { api } = await renderSignedIn('/settings');
    await pressControl('button', 'Display name');
    await enterText('Name', 'Traveler');
    api.setNetworkBehavior('offline');

    await pressControl('button', 'Save');

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Traveler')).toBeOnTheScreen();
  });

  it.each(['Sign out', 'Delete account'])('offers sign-in after %s', async (title) => {
    await renderSignedIn('/settings');

    await pressControl('button', title);

    expect(screen.getByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
  });

  it('keeps the account when its deletion is not confirmed', async () => {
    const { device } = await renderSignedIn('/settings');
    device.dialogs.confirmAction.mockResolvedValue(false);

    await pressControl('button', 'Delete account');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });
});

describe('social network', () => {
  it('has no row when the server has no provider', async () => {
    await renderSignedIn('/settings');

    expect(screen.queryByText('Social network')).toBeNull();
  });

  it.each([
    [['Connect Example'], 'Connected'],
    [['Connect Example', 'Disconnect'], 'Not connected'],
  ])('after %j shows %s', async (buttonLabels, expectedStatus) => {
    await renderSignedIn('/settings', { socialProvider: SOCIAL_PROVIDER });

    for (const label of buttonLabels) {
      await pressControl('button', /Social network/);
      await pressControl('button', label);
    }

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it.each([
    ['kumoji://oauth-callback?code=abc&state=def', '/settings'],
    ['kumoji://settings/about', '/settings/about'],
  ])('given the deep link %s in Settings, shows %s', async (url, expectedPathname) => {
    const { getPathname } = await renderSignedIn('/settings', { socialProvider: SOCIAL_PROVIDER });

    await act(() => linkListenerSpy.mock.calls.forEach(([, listener]) => listener({ url })));
    await advanceTime(0);

    expect(getPathname()).toBe(expectedPathname);
  });
});

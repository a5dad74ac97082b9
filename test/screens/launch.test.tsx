import { screen, within } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { SERVER_ERROR_RESPONSE } from '@test/fake-api/connection';
import { createFakeDevice } from '@test/fake-device';
import { createCourse, createText } from '@test/fixtures';
import { pressControl, renderApp, restartApp } from '@test/render-app';
import { CASTLE, createClosureNews, SHRINE, SOBA_SHOP, SPOTS } from '@test/spot-fixtures';

describe('language picker', () => {
  it("preselects the device's language", async () => {
    const device = createFakeDevice();
    device.locale.getLanguageTags.mockReturnValue(['zh-Hans-CN']);

    await renderApp({ device, language: null });

    expect(screen.getByRole('radio', { name: '简体中文' })).toBeChecked();
  });

  it('does not return after a restart', async () => {
    const { device } = await renderApp({ language: null });
    await pressControl('radio', '日本語');
    await pressControl('button', '次へ');

    await restartApp({ device });

    expect(screen.getByRole('tab', { name: 'スポット' })).toBeSelected();
  });

  it('leads to the spot of the link that launched the app', async () => {
    await renderApp({ api: createFakeApi({ spots: SPOTS }), language: null, initialUrl: '/spots/matsue-castle' });

    await pressControl('button', 'Continue');

    expect(screen.getByRole('heading', { name: 'Matsue Castle' })).toBeOnTheScreen();
  });

  it('acceptance 1: shows a Korean interface with an English description when Korean is missing', async () => {
    await renderApp({ api: createFakeApi({ spots: SPOTS }), language: null });

    await pressControl('radio', '한국어');
    await pressControl('button', '계속');
    await pressControl('button', /마쓰에성/);

    expect(screen.getByRole('heading', { name: '볼거리' })).toBeOnTheScreen();
    expect(screen.getByText('An original castle keep.')).toBeOnTheScreen();
  });
});

describe('first launch', () => {
  it('shows a skeleton while the catalog loads', async () => {
    const api = createFakeApi();
    api.setNetworkBehavior('hang');

    await renderApp({ api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['Connect to get the guide', 'offline'],
    ['Couldn’t load the guide', SERVER_ERROR_RESPONSE],
  ] as const)('says "%s" when the response is %j', async (expectedTitle, networkBehavior) => {
    const api = createFakeApi();
    api.setNetworkBehavior(networkBehavior);

    await renderApp({ api });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('loads the guide when Try again is pressed after a reconnect', async () => {
    const api = createFakeApi({ spots: SPOTS });
    api.setNetworkBehavior('offline');
    await renderApp({ api });

    api.setNetworkBehavior('online');
    await pressControl('button', 'Try again');

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  const course = createCourse({ stopSpotIds: [SHRINE.id, SOBA_SHOP.id] });

  it('ranks the three most-liked spots', async () => {
    await renderApp({ api: createFakeApi({ spots: SPOTS }) });

    expect(screen.getAllByTestId(/^ranked-spot-/).map((row) => String(row.props.testID))).toEqual([
      'ranked-spot-adachi-museum',
      'ranked-spot-izumo-taisha',
      'ranked-spot-matsue-castle',
    ]);
  });

  it('has no Most liked section when no spot has a like', async () => {
    await renderApp({ api: createFakeApi({ spots: [SOBA_SHOP] }) });

    expect(screen.queryByText('Most liked')).toBeNull();
  });

  it('shows a local pick in the carousel', async () => {
    await renderApp({ api: createFakeApi({ spots: [{ ...SOBA_SHOP, localPick: true }] }) });

    expect(screen.getByRole('heading', { name: 'Local picks' })).toBeOnTheScreen();
    expect(screen.getByText('Soba Shop')).toBeOnTheScreen();
  });

  it('shows a local-pick course, and no other course, in the carousel', async () => {
    const localPickCourse = createCourse({ id: 'moat', title: createText({ en: 'Moat walk' }), localPick: true });

    await renderApp({ api: createFakeApi({ spots: SPOTS, courses: [course, localPickCourse] }) });

    const carousel = screen.getByTestId('recommended-carousel');
    expect(carousel).toHaveTextContent(/Local picks.*Moat walk/);
    expect(carousel).not.toHaveTextContent(/Taisha walk/);
  });

  it('exposes the second carousel card to a screen reader', async () => {
    const device = createFakeDevice();
    device.screenReader.setIsEnabled(true);
    const api = createFakeApi({ spots: [{ ...SHRINE, localPick: true }], courses: [{ ...course, localPick: true }] });

    await renderApp({ device, api });

    const carousel = within(screen.getByTestId('recommended-carousel'));
    expect(carousel.getByRole('button', { name: /Taisha walk/ })).toBeOnTheScreen();
  });

  it('shows courses under a neutral heading when there is no local pick', async () => {
    await renderApp({ api: createFakeApi({ spots: SPOTS, courses: [course] }) });

    expect(screen.getByRole('heading', { name: 'Walking courses' })).toBeOnTheScreen();
    expect(screen.getByText('Taisha walk')).toBeOnTheScreen();
  });

  it.each([
    [/^Food$/, 'spot-row-soba-shop'],
    [/^Yasugi/, 'spot-row-adachi-museum'],
  ])('opens the shortcut %s on a list of only %s', async (shortcutName, expectedTestId) => {
    await renderApp({ api: createFakeApi({ spots: SPOTS }) });

    await pressControl('button', shortcutName);

    expect(screen.getByTestId(/^spot-row-/)).toHaveProp('testID', expectedTestId);
  });
});

describe('failures', () => {
  it.each(['/spots/retired-spot', '/unknown/route'])('shows the not-found state at %s', async (initialUrl) => {
    await renderApp({ api: createFakeApi({ spots: SPOTS }), initialUrl });

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });

  it('shows the error screen when a component throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const spot = { ...CASTLE, news: [{ ...createClosureNews(), postedAt: 'invalid date' }] };

    await renderApp({ api: createFakeApi({ spots: [spot] }), initialUrl: '/spots/matsue-castle' });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { launchStores, signIn } from '@test/launch-stores';
import { pressControl, renderApp } from '@test/render-app';
import { SOBA_SHOP, SPOTS } from '@test/spot-fixtures';
import { trackRenders } from '@test/track-renders';

async function renderSpotList() {
  const api = createFakeApi({ spots: SPOTS });
  const device = createFakeDevice();
  await signIn(launchStores(api, device), api);
  return renderApp({ api, device, initialUrl: '/search' });
}

type App = Awaited<ReturnType<typeof renderSpotList>>;

describe.each([
  ['a favorite', 'user-records', () => pressControl('button', 'Add Soba Shop to favorites')],
  [
    'a like',
    'likes',
    ({ stores }: App) =>
      act(() => stores.likes.getState().setLike({ targetType: 'spot', targetId: SOBA_SHOP.id }, true)),
  ],
])('%s', (_name, expectedKey, changeSpot) => {
  it('re-renders only its own row', async () => {
    const app = await renderSpotList();
    const getRenderedElements = trackRenders();

    await changeSpot(app);

    const renderedInRow = getRenderedElements(screen.getByTestId('spot-row-soba-shop'));
    expect(renderedInRow).not.toEqual([]);
    expect(getRenderedElements()).toEqual(renderedInRow);
  });

  it(`writes only the storage key ${expectedKey}`, async () => {
    const app = await renderSpotList();
    const setSpy = jest.spyOn(app.device.storage, 'set');

    await changeSpot(app);

    expect(new Set(setSpy.mock.calls.map(([key]) => key))).toEqual(new Set([expectedKey]));
  });
});

describe('a sync without changes', () => {
  it('re-renders nothing', async () => {
    const { stores } = await renderSpotList();
    jest.setSystemTime(Date.now() + 1000);
    const getRenderedElements = trackRenders();

    await act(() => stores.sync.getState().syncAll());

    expect(getRenderedElements()).toEqual([]);
  });
});

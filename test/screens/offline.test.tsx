import { act, screen } from '@testing-library/react-native';

import type { DownloadRequest } from '@/device/files';
import { SYNC_RETRY_INTERVAL_MS } from '@/hooks/use-sync';
import { REQUEST_TIMEOUT_MS } from '@/services/http-client';
import { setAppState } from '@test/app-state';
import { createFakeApi } from '@test/fake-api';
import { CAPTIVE_PORTAL_RESPONSE, type NetworkBehavior } from '@test/fake-api/connection';
import { fetchImageContent, waitForAbort } from '@test/fakes/files';
import { createText } from '@test/fixtures';
import { advanceTime, pressControl, renderApp, restartApp } from '@test/render-app';
import { CASTLE, SPOTS } from '@test/spot-fixtures';

const OFFLINE_BANNER = /^Offline — last updated/;
const DOWNLOAD_URL = '/settings/offline-download';
const spots = SPOTS.map((spot) => ({ ...spot, photos: [`/media/${spot.id}`] }));

async function restartWithNetwork(behavior: NetworkBehavior, initialUrl = '/search') {
  const { api, device } = await renderApp({ api: createFakeApi({ spots }) });
  api.setNetworkBehavior(behavior);
  return restartApp({ api, device, initialUrl });
}

function renderDownloadScreen() {
  return renderApp({ api: createFakeApi({ spots }), initialUrl: DOWNLOAD_URL });
}

function fetchOnlyListImages(request: DownloadRequest) {
  return request.url.endsWith('size=list') ? fetchImageContent() : waitForAbort(request);
}

function getMediaUris() {
  const imageSources = screen.container
    .queryAll(({ props }) => 'source' in props)
    .map(({ props }): unknown => props.source);
  return JSON.stringify(imageSources).match(/[^"]*\/media\/[^"]*/g);
}

describe('offline', () => {
  it('acceptance 12: shows the cached list with the banner, and "needs connection" on Like', async () => {
    await restartWithNetwork('offline');
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    await pressControl('button', /^Matsue Castle/);

    await pressControl('button', 'Like (20)');

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
  });

  it.each([
    ['ERR_NETWORK', 'offline'],
    ['ECONNABORTED', 'timeout'],
    ['a 10-second hang', 'hang'],
    ["a captive portal's HTML", CAPTIVE_PORTAL_RESPONSE],
  ] as const)('shows the cache and the banner after %s', async (_name, behavior) => {
    await restartWithNetwork(behavior);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('shows the cache while the first requests hang', async () => {
    await restartWithNetwork('hang');

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
  });
});

describe('sync triggers', () => {
  it('hides the banner when the network reconnects', async () => {
    const { api, device } = await restartWithNetwork('offline');
    api.setNetworkBehavior('online');

    await act(() => device.network.emitConnectivity(true));
    await advanceTime(0);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('hides the banner when the server returns without a network event', async () => {
    const { api } = await restartWithNetwork('offline');
    api.setNetworkBehavior('online');

    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('shows the skeleton while a slow first download follows an offline launch', async () => {
    const api = createFakeApi({ spots });
    api.setNetworkBehavior('offline');
    await renderApp({ api });
    api.setNetworkBehavior(({ path }) => (path === '/spots' ? 'slow' : 'online'));

    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('sends no request while online, despite repeated network events', async () => {
    const { api, device } = await renderApp({ initialUrl: '/search' });
    const requestCount = api.requests.length;

    device.network.emitConnectivity(true);
    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(api.requests).toHaveLength(requestCount);
  });

  it('shows an edit when the app returns to the foreground', async () => {
    const { api } = await renderApp({ api: createFakeApi({ spots }), initialUrl: '/search' });
    await setAppState('background');
    api.saveItems('spots', [{ ...CASTLE, name: createText({ en: 'Plover Castle' }) }]);

    await setAppState('active');
    await advanceTime(0);

    expect(screen.getByText('Plover Castle')).toBeOnTheScreen();
  });
});

describe('Clear cache', () => {
  it('drops cached images and downloads the whole catalog', async () => {
    const { api, device } = await renderApp({ api: createFakeApi({ spots }), initialUrl: '/settings' });

    await pressControl('button', 'Clear cache');

    expect(device.files.imageCacheClearCount).toBe(1);
    expect(api.requests.findLast(({ path }) => path === '/spots')?.query).toEqual({});
  });

  it('shows "needs connection" and keeps cached images while offline', async () => {
    const { device } = await restartWithNetwork('offline', '/settings');

    await pressControl('button', 'Clear cache');

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
    expect(device.files.imageCacheClearCount).toBe(0);
  });
});

describe('Download for offline', () => {
  it.each([
    ['/search', spots.map(({ id }) => `file:///documents/media/photo-${id}-list.webp`)],
    ['/spots/matsue-castle', ['file:///documents/media/photo-matsue-castle-detail.webp']],
  ])('shows %s with local images after a restart in airplane mode', async (initialUrl, expectedUris) => {
    const { api, device } = await renderDownloadScreen();
    await pressControl('button', 'Download (4.0 MB)');
    api.setNetworkBehavior('offline');

    await restartApp({ api, device, initialUrl });

    expect(getMediaUris()).toEqual(expect.arrayContaining(expectedUris));
    expect(getMediaUris()).not.toContainEqual(expect.stringMatching(/^https:/));
  });

  it('reports a half-finished download as interrupted after a restart in airplane mode', async () => {
    const { api, device } = await renderDownloadScreen();
    device.files.fetchContent = fetchOnlyListImages;
    await pressControl('button', /^Download/);
    api.setNetworkBehavior('offline');

    await restartApp({ api, device, initialUrl: DOWNLOAD_URL });

    expect(screen.getByText('Interrupted')).toBeOnTheScreen();
    expect(screen.getByText('50% of 4.0 MB')).toBeOnTheScreen();
  });

  it('completes after Pause and Resume', async () => {
    const { device } = await renderDownloadScreen();
    device.files.fetchContent = waitForAbort;
    await pressControl('button', /^Download/);
    await pressControl('button', 'Pause');
    device.files.fetchContent = fetchImageContent;

    await pressControl('button', 'Resume');

    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  it('completes an interrupted download without a network event', async () => {
    const { device } = await renderDownloadScreen();
    device.files.fetchContent = () => Promise.reject(new Error('Connection reset'));
    await pressControl('button', /^Download/);
    device.files.fetchContent = fetchImageContent;

    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, spots.length],
  ])('given a confirmation of %s for Cancel at 50 percent, keeps %i files', async (isConfirmed, expectedCount) => {
    const { device } = await renderDownloadScreen();
    device.files.fetchContent = fetchOnlyListImages;
    device.dialogs.confirmAction.mockResolvedValue(isConfirmed);
    await pressControl('button', /^Download/);

    await pressControl('button', 'Cancel');

    expect(device.files.listStoredFiles()).toHaveLength(expectedCount);
  });

  it('explains a full disk', async () => {
    const { device } = await renderDownloadScreen();
    device.files.availableBytes = 0;

    await pressControl('button', /^Download/);

    expect(screen.getByText(/Not enough space on this phone/)).toBeOnTheScreen();
  });

  it('deletes the photos on Remove download', async () => {
    const { device } = await renderDownloadScreen();
    await pressControl('button', /^Download/);

    await pressControl('button', 'Remove download');

    expect(device.files.listStoredFiles()).toEqual([]);
  });

  it.each(['Close', 'Download (4.0 MB)'])('is not offered on Home again after %s', async (buttonLabel) => {
    const { api, device } = await renderApp({ api: createFakeApi({ spots }) });
    await pressControl('button', buttonLabel);

    await restartApp({ api, device });

    expect(screen.queryByText('Download for offline')).toBeNull();
  });
});

import type { DownloadRequest } from '@/device/files';
import { DOWNLOAD_TIMEOUT_MS } from '@/services/media-download';
import { createFakeApi } from '@test/fake-api';
import { simulateSlowTransfer, SLOW_RESPONSE_DURATION_MS } from '@test/fake-api/connection';
import { fetchImageContent, waitForAbort } from '@test/fakes/files';
import { createFrame, createSpot } from '@test/fixtures';
import { flushPromises, launchStores, syncStores, type LaunchedStores } from '@test/launch-stores';

const shrine = createSpot({ id: 'shrine', photos: ['/media/a', '/media/b'] });
const castle = createSpot({ id: 'castle', photos: ['/media/b'] });
const frame = createFrame({ overlayUrl: '/media/f' });
const OVERLAY_FILE = 'overlay-f.png';
const PHOTO_A_FILES = ['photo-a-detail.webp', 'photo-a-list.webp'];
const PHOTO_B_FILES = ['photo-b-detail.webp', 'photo-b-list.webp'];
const ALL_FILES = [OVERLAY_FILE, ...PHOTO_A_FILES, ...PHOTO_B_FILES];

async function launchSyncedStores() {
  const api = createFakeApi({ spots: [shrine, castle], frames: [frame] });
  const stores = launchStores(api);
  await syncStores(stores);
  return { api, stores, files: stores.device.files, download: stores.offlineDownload.getState() };
}

function getStoredNames({ device }: LaunchedStores) {
  return device.files
    .listStoredFiles()
    .map(({ name }) => name)
    .sort();
}

function fetchExceptPhotoA({ url }: DownloadRequest) {
  return url.includes('/media/a') ? Promise.reject(new Error('Connection reset')) : fetchImageContent();
}

afterEach(() => jest.useRealTimers());

describe('frame overlays', () => {
  it('are the only files that a sync stores by default', async () => {
    const { stores } = await launchSyncedStores();

    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE]);
  });

  it('are replaced when a frame gets another image', async () => {
    const { api, stores } = await launchSyncedStores();
    api.saveItems('frames', [{ ...frame, overlayUrl: '/media/g' }]);

    await syncStores(stores);

    expect(getStoredNames(stores)).toEqual(['overlay-g.png']);
  });
});

describe('offline download', () => {
  it('counts a photo that two spots share once in totalBytes', async () => {
    const { stores, download } = await launchSyncedStores();

    await download.refreshTotalBytes();

    expect(stores.offlineDownload.getState().totalBytes).toBe(2_000_000);
  });

  it('stores both sizes of every photo', async () => {
    const { stores, download } = await launchSyncedStores();

    await download.startDownload();

    expect(getStoredNames(stores)).toEqual(ALL_FILES);
  });

  it('stores the other photos and reports an interruption when one fails', async () => {
    const { stores, files, download } = await launchSyncedStores();
    files.fetchContent = fetchExceptPhotoA;

    await download.startDownload();

    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE, ...PHOTO_B_FILES]);
    expect(stores.offlineDownload.getState().failure).toBe('interrupted');
  });

  it('continues after a restart without downloading a file twice', async () => {
    const { api, stores, files, download } = await launchSyncedStores();
    files.fetchContent = fetchExceptPhotoA;
    await download.startDownload();
    files.fetchContent = fetchImageContent;

    await syncStores(launchStores(api, stores.device));

    expect(getStoredNames(stores)).toEqual(ALL_FILES);
    expect(files.downloadedUrls).toHaveLength(ALL_FILES.length);
  });

  it("does not store a captive portal's HTML as a photo", async () => {
    const { stores, files, download } = await launchSyncedStores();
    files.fetchContent = () => Promise.resolve('<!doctype html>');

    await download.startDownload();

    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE]);
  });

  it('reports an interruption when downloads receive no data until their timeout', async () => {
    const { stores, files, download } = await launchSyncedStores();
    jest.useFakeTimers();
    files.fetchContent = waitForAbort;

    void download.startDownload();
    await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);

    expect(stores.offlineDownload.getState().failure).toBe('interrupted');
  });

  it('stores photos whose data keeps arriving for longer than the timeout', async () => {
    const { stores, files, download } = await launchSyncedStores();
    jest.useFakeTimers();
    files.fetchContent = ({ signal, onProgress }) => simulateSlowTransfer(signal, onProgress).then(fetchImageContent);

    void download.startDownload();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DURATION_MS);

    expect(getStoredNames(stores)).toEqual(ALL_FILES);
  });

  it('reports diskFull without downloading when the photos do not fit', async () => {
    const { stores, files, download } = await launchSyncedStores();
    files.availableBytes = 1_500_000;

    await download.startDownload();

    expect(stores.offlineDownload.getState().failure).toBe('diskFull');
    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE]);
  });

  it('reports diskFull when the disk fills during the download', async () => {
    const { stores, files, download } = await launchSyncedStores();
    files.fetchContent = () => {
      files.availableBytes = 0;
      return fetchImageContent();
    };

    await download.startDownload();

    expect(stores.offlineDownload.getState().failure).toBe('diskFull');
  });

  it('stays paused across a sync', async () => {
    const { stores, files, download } = await launchSyncedStores();
    files.fetchContent = waitForAbort;
    const run = download.startDownload();
    await flushPromises();

    download.pauseDownload();
    files.fetchContent = fetchImageContent;
    await run;
    await syncStores(stores);

    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE]);
  });

  it('follows a replaced photo', async () => {
    const { api, stores, download } = await launchSyncedStores();
    await download.startDownload();
    api.saveItems('spots', [{ ...shrine, photos: ['/media/c'] }]);

    await syncStores(stores);

    expect(getStoredNames(stores)).toEqual([
      OVERLAY_FILE,
      ...PHOTO_B_FILES,
      'photo-c-detail.webp',
      'photo-c-list.webp',
    ]);
  });

  it('keeps the photos when resumed offline with a corrupt catalog cache', async () => {
    const { api, stores, download } = await launchSyncedStores();
    await download.startDownload();
    stores.device.storage.set('catalog-spots', '{');
    api.setNetworkBehavior('offline');

    await launchStores(api, stores.device).offlineDownload.getState().startDownload();

    expect(getStoredNames(stores)).toEqual(ALL_FILES);
  });

  it('keeps the overlays when it is removed', async () => {
    const { stores, download } = await launchSyncedStores();
    await download.startDownload();

    await download.removeDownload();

    expect(getStoredNames(stores)).toEqual([OVERLAY_FILE]);
  });

  it('survives clearCache', async () => {
    const { stores, download } = await launchSyncedStores();
    await download.startDownload();

    await stores.sync.getState().clearCache();
    await flushPromises();

    expect(stores.device.files.deletedUris).toEqual([]);
  });
});

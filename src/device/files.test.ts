import { Directory, File, Paths } from 'expo-file-system';

import { nativeFiles } from '@/device/files';

// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.
const CONTENT = new Uint8Array([1, 2, 3]);
const DOWNLOAD_OPTIONS = { signal: new AbortController().signal, onProgress: jest.fn() };

function downloadPhoto() {
  return nativeFiles.downloadTemporaryFile({
    url: 'https://example.test/media/a',
    name: 'a.webp',
    ...DOWNLOAD_OPTIONS,
  });
}

beforeEach(() => {
  const directory = new Directory(Paths.document, 'media');
  if (directory.exists) directory.delete();

  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    await file.write(CONTENT);
    return file;
  });
});

describe('nativeFiles', () => {
  it('returns the bytes of a download', async () => {
    const { bytes } = await downloadPhoto();

    expect(bytes).toEqual(CONTENT);
  });

  it('passes the abort signal and the progress listener to the download', async () => {
    await downloadPhoto();

    expect(jest.mocked(File.downloadFileAsync).mock.lastCall?.[2]).toMatchObject(DOWNLOAD_OPTIONS);
  });

  it('does not list a download that has not been stored', async () => {
    await downloadPhoto();

    expect(nativeFiles.listStoredFiles()).toEqual([]);
  });

  it('lists a stored file under the document directory', async () => {
    const { uri } = await downloadPhoto();

    await nativeFiles.storeFile(uri, 'a.webp');

    expect(nativeFiles.listStoredFiles()).toEqual([
      { name: 'a.webp', uri: new File(Paths.document, 'media/a.webp').uri },
    ]);
  });

  it('deletes a stored file', async () => {
    const { uri } = await nativeFiles.storeFile((await downloadPhoto()).uri, 'a.webp');

    nativeFiles.deleteFile(uri);

    expect(nativeFiles.listStoredFiles()).toEqual([]);
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => nativeFiles.deleteFile(new File(Paths.cache, 'missing.jpg').uri)).not.toThrow();
  });
});

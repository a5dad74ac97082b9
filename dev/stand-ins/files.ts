import type { FilesCapability, StoredFile } from '@/device/files';

import { previewControls } from '../preview-controls';

const KEY_PREFIX = 'preview.files.';
const AVAILABLE_BYTES = 8_000_000_000;

function listStoredFiles(): StoredFile[] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, uri]) => ({ name: key.slice(KEY_PREFIX.length), uri }));
}

/** Records each file's source URL in localStorage. The browser's HTTP cache holds the content. */
export const previewFiles: FilesCapability = {
  listStoredFiles,

  getAvailableBytes: () => (previewControls.getState().isDiskFull ? 0 : AVAILABLE_BYTES),

  downloadTemporaryFile: async ({ url, signal }) => {
    const { isAirplaneMode, isDiskFull } = previewControls.getState();
    if (isAirplaneMode) throw new Error(`Download of ${url} failed: isAirplaneMode is true`);
    if (isDiskFull) throw new Error(`Download of ${url} failed: isDiskFull is true`);

    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
    return { uri: url, bytes: new Uint8Array(await response.arrayBuffer()) };
  },

  storeFile: (uri, name) => {
    localStorage.setItem(KEY_PREFIX + name, uri);
    return Promise.resolve({ name, uri });
  },

  deleteFile: (uri) => {
    const file = listStoredFiles().find((storedFile) => storedFile.uri === uri);
    if (file) localStorage.removeItem(KEY_PREFIX + file.name);
  },

  // A page cannot clear the browser's HTTP cache.
  clearImageCache: () => Promise.resolve(),
};

import type { SecureStorageCapability } from '@/device/secure-storage';

const KEY_PREFIX = 'preview.secure-storage.';

export const previewSecureStorage: SecureStorageCapability = {
  getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => {
    localStorage.setItem(KEY_PREFIX + key, value);
    return Promise.resolve();
  },
  deleteItem: (key) => {
    localStorage.removeItem(KEY_PREFIX + key);
    return Promise.resolve();
  },
};

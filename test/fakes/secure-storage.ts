import type { SecureStorageCapability } from '@/device/secure-storage';

type FakeSecureStorage = SecureStorageCapability & { items: Map<string, string> };

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();

  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
    deleteItem: (key) => {
      items.delete(key);
      return Promise.resolve();
    },
  };
}

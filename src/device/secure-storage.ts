import * as SecureStore from 'expo-secure-store';

/** The keychain or keystore. Reads are synchronous, so the session is known before the first render. */
export type SecureStorageCapability = {
  /** Throws when the value cannot be decrypted. */
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

// iOS can prewarm the app while the phone is locked, when the default accessibility level is unreadable.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorageCapability = {
  getItem: (key) => SecureStore.getItem(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

import { createMMKV } from 'react-native-mmkv';

/** Synchronous key-value storage that survives restarts. */
export type StorageCapability = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
};

export const nativeStorage: StorageCapability = createMMKV({ id: 'kumoji' });

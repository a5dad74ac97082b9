import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from '@/device/secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn(() => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('nativeSecureStorage', () => {
  it('reads a value synchronously', () => {
    expect(nativeSecureStorage.getItem('token')).toBe('stored-token');
  });

  it('stores a value that is readable after the first unlock, on this device only', async () => {
    await nativeSecureStorage.setItem('token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('deletes a value by key', async () => {
    await nativeSecureStorage.deleteItem('token');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
  });
});

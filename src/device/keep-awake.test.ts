import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwake } from '@/device/keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

describe('nativeKeepAwake', () => {
  it('releases the tag that it acquired', () => {
    const releaseWakeLock = nativeKeepAwake.acquireWakeLock();

    releaseWakeLock();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('kumoji');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('kumoji');
  });
});

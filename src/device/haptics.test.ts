import { notificationAsync } from 'expo-haptics';

import { nativeHaptics } from '@/device/haptics';

jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(), NotificationFeedbackType: { Success: 'success' } }));

describe('nativeHaptics.playSuccess', () => {
  it('plays the success notification', () => {
    nativeHaptics.playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

import { openURL } from 'expo-linking';

import { nativeLinks } from '@/device/links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('nativeLinks.openUrl', () => {
  it('opens the URL', async () => {
    await nativeLinks.openUrl('geo:35,133');

    expect(openURL).toHaveBeenCalledWith('geo:35,133');
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));

    await expect(nativeLinks.openUrl('geo:35,133')).rejects.toThrow('No activity found');
  });
});

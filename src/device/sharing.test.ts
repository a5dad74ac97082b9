import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from '@/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('nativeSharing', () => {
  it('puts the URL of a link in the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });

    await nativeSharing.shareLink({ title: 'Castle', url: 'https://kumoji.test/share' });

    expect(share).toHaveBeenCalledWith({ title: 'Castle', message: 'Castle\nhttps://kumoji.test/share' });
  });

  it('shares an image as a JPEG', async () => {
    await nativeSharing.shareImage('file:///photo.jpg');

    expect(shareAsync).toHaveBeenCalledWith('file:///photo.jpg', { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  });
});

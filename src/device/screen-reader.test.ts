import { AccessibilityInfo } from 'react-native';

import { nativeScreenReader } from '@/device/screen-reader';

describe('nativeScreenReader', () => {
  it('reports a screen reader that is already on', async () => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);

    const isEnabled = await new Promise((resolve) => nativeScreenReader.watchStatus(resolve));

    expect(isEnabled).toBe(true);
  });

  it('subscribes to later changes', () => {
    const subscribeSpy = jest.spyOn(AccessibilityInfo, 'addEventListener');
    const listener = jest.fn();

    nativeScreenReader.watchStatus(listener);

    expect(subscribeSpy).toHaveBeenCalledWith('screenReaderChanged', listener);
  });
});

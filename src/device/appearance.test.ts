import { Appearance } from 'react-native';

import { nativeAppearance } from '@/device/appearance';

describe('nativeAppearance.setAppearance', () => {
  it.each([
    ['system', 'auto'],
    ['dark', 'dark'],
  ] as const)('maps %s to the color scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    nativeAppearance.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});

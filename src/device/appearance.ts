import { Appearance } from 'react-native';

export type AppearanceSetting = 'system' | 'light' | 'dark';

export type AppearanceCapability = {
  /** Applies the setting to what the system draws for the app: keyboard, alerts and share sheets. */
  setAppearance: (appearance: AppearanceSetting) => void;
};

export const nativeAppearance: AppearanceCapability = {
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};

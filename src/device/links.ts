import * as Linking from 'expo-linking';

export type LinksCapability = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
};

export const nativeLinks: LinksCapability = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};

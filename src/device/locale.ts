import { getLocales } from 'expo-localization';

export type LocaleCapability = {
  /** Returns the BCP 47 tags of the system's languages, most preferred first. */
  getLanguageTags: () => string[];
};

export const nativeLocale: LocaleCapability = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};

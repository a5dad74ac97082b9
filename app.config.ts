import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import nativeStrings from './src/i18n/native-strings.json';

/** `npm run dev`, `android` and `ios` set APP_VARIANT. Any other build is a release build. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentBuild ? 'jp.kumoji.app.dev' : 'jp.kumoji.app';

/** A development build without API_BASE_URL finds the server on the machine that runs Metro. */
function readApiBaseUrl(): string | undefined {
  const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/+$/, '');
  if (!isDevelopmentBuild && !apiBaseUrl?.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must be an https:// URL for a release build; received ${apiBaseUrl}. ` +
        'For a development build, set APP_VARIANT=development.',
    );
  }
  return apiBaseUrl;
}

function createLocale(strings: typeof nativeStrings.en): Record<string, Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: strings.appName,
      NSCameraUsageDescription: strings.camera,
      NSLocationWhenInUseUsageDescription: strings.location,
      NSMotionUsageDescription: strings.motion,
      NSPhotoLibraryAddUsageDescription: strings.savePhotos,
    },
    android: { app_name: strings.appName },
  };
}

const config: ExpoConfig = {
  name: nativeStrings.en.appName,
  slug: 'kumoji',
  scheme: 'kumoji',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app-icon.png',
  locales: Object.fromEntries(Object.entries(nativeStrings).map(([tag, strings]) => [tag, createLocale(strings)])),
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without it, Android 12 and later sample the motion sensors at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Declared by the project template or by libraries, for features that Kumoji doesn't use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-web-browser',
    '@rnmapbox/maps',
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: Object.keys(nativeStrings) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: nativeStrings.en.motion }],
    [
      'expo-camera',
      {
        cameraPermission: nativeStrings.en.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeStrings.en.location,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: nativeStrings.en.motion,
      },
    ],
    [
      'expo-media-library',
      { savePhotosPermission: nativeStrings.en.savePhotos, photosPermission: false, granularPermissions: [] },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F7F7F7',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#101010' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiBaseUrl: readApiBaseUrl(), mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
};

export default config;

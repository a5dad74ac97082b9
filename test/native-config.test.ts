import { spawnSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

type IntrospectedConfig = ExpoConfig & {
  locales: Record<string, { ios: Record<string, string>; android: Record<string, string> }>;
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidConfig.Manifest.AndroidManifest } };
  };
};

/** Runs every config plugin for a release build, without writing the native projects. */
function introspectReleaseConfig(apiBaseUrl: string) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, APP_VARIANT: '', API_BASE_URL: apiBaseUrl, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
  });
}

const config = JSON.parse(introspectReleaseConfig('https://kumoji.test/').stdout) as IntrospectedConfig;
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

function getAndroidPermissions(toolsNode: 'remove' | undefined) {
  return manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('AndroidManifest.xml', () => {
  it('requests only the permissions that the app uses', () => {
    expect(getAndroidPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'RECORD_AUDIO'])(
    "removes %s from the libraries' manifests",
    (permission) => {
      expect(getAndroidPermissions('remove')).toContain(permission);
    },
  );

  it('registers the kumoji scheme', () => {
    const intentFilters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'];

    expect(intentFilters?.flatMap(({ data }) => data ?? [])).toEqual([{ $: { 'android:scheme': 'kumoji' } }]);
  });
});

describe('Info.plist', () => {
  it('describes only the permissions that the app uses', () => {
    // expo-dev-launcher's build phase removes its local network entry from builds other than Debug.
    const keys = Object.keys(infoPlist).filter(
      (key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('registers the kumoji scheme', () => {
    expect(infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('kumoji');
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  });
});

describe.each([
  ['en', 'Kumoji', /^Kumoji /],
  ['ja', 'くもじ', /\p{Script=Hiragana}/u],
  ['zh-Hans', '云路', /\p{Script=Han}/u],
  ['ko', '구모지', /\p{Script=Hangul}/u],
])('locale %s', (languageTag, expectedName, expectedTextPattern) => {
  const locale = config.locales[languageTag];

  it(`names the app ${expectedName}`, () => {
    expect(locale).toMatchObject({ ios: { CFBundleDisplayName: expectedName }, android: { app_name: expectedName } });
  });

  it.each(USAGE_DESCRIPTION_KEYS)('translates %s', (key) => {
    expect(locale?.ios[key]).toMatch(expectedTextPattern);
  });
});

describe('API_BASE_URL of a release build', () => {
  it('reaches the app without its trailing slash', () => {
    expect(config.extra?.apiBaseUrl).toBe('https://kumoji.test');
  });

  it.each(['', 'http://kumoji.test'])('is refused when it is "%s"', (apiBaseUrl) => {
    expect(introspectReleaseConfig(apiBaseUrl).status).not.toBe(0);
  });
});

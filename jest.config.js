// The device is 16 or 17 hours behind Japan in every test, so a date read in the device's zone fails.
process.env.TZ = 'America/Los_Angeles';

/** Packages that publish ES modules or untranspiled source, by name prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@lodev09',
  '@rnmapbox',
  '@shopify/flash-list',
  '@tamagui',
  'kdbush',
  'lottie-react-native',
  'lucide-react-native',
  'opencc-js',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // React Compiler runs in tests as it does in the app, so that render counts are the app's.
  const transformer = [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
      '^(?!.*node_modules).*/src/(?!.*\\.test\\.).*\\.tsx?$': transformer,
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 240_000 };

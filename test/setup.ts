import '@shopify/flash-list/jestSetup';
import failOnConsole from 'jest-fail-on-console';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual<object>('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('lottie-react-native', () => 'LottieView');
// expo-router's test library substitutes Reanimated's mock, whose styles update only on a render.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
}));

// react-native-zoom-toolkit passes dependency arrays to Reanimated's hooks, which ignore them on a phone.
failOnConsole({ silenceMessage: (message) => message.includes('Dependencies should only be used on the web') });

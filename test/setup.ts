import '@shopify/flash-list/jestSetup';
import failOnConsole from 'jest-fail-on-console';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual<object>('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('lottie-react-native', () => 'LottieView');

failOnConsole();

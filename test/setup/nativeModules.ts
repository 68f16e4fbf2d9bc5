import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library loads this mock too, so the missing hook is added to it.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The dropdown opens its list only after it has measured itself.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureInWindow.mockImplementation((callback) => callback(0, 100, 320, 48));

// React Native's mock reports a font scale of 2, which would select every large-text layout.
const { Dimensions } = jest.requireActual('react-native');
const windowMetrics = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

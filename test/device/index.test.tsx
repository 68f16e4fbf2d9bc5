import { createDeviceServices } from '@/device';

// The preset has no native module for these.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidNotificationPriority: {},
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));

test.each([undefined, ''])('has no weather source when the address is %p', (weatherUrl) => {
  expect(createDeviceServices({ weatherUrl }).weatherSource).toBeNull();
});

test('has a weather source when the build gives an address', () => {
  expect(createDeviceServices({ weatherUrl: 'https://weather.example/' }).weatherSource).toEqual({
    fetchHours: expect.any(Function),
  });
});

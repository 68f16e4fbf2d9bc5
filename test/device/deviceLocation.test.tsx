import * as ExpoLocation from 'expo-location';

import { deviceLocation } from '@/device/deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const Location = jest.mocked(ExpoLocation);

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2, accuracy: 900 },
  });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 0, longitude: 4, accuracy: 8 },
  });
});

afterEach(() => jest.useRealTimers());

test('an approximate position is the last known one', async () => {
  expect(await deviceLocation.getPosition('approximate')).toMatchObject({ accuracyMeters: 900 });
});

test('an approximate position is a new fix when none is known', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await deviceLocation.getPosition('approximate')).toMatchObject({ accuracyMeters: 8 });
});

test('a precise position is a new fix', async () => {
  expect(await deviceLocation.getPosition('precise')).toEqual({
    status: 'found',
    coordinates: { lat: 0, lng: 4 },
    accuracyMeters: 8,
  });
});

test('is denied until the permission is granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await deviceLocation.getPosition('precise')).toEqual({ status: 'denied' });
});

test('is unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await deviceLocation.getPosition('precise')).toEqual({ status: 'unavailable' });
});

test('is unavailable after 15 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocation.getPosition('precise');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'unavailable' });
});

import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from '@/device/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

test('turns off the reachability probe', () => {
  createNetworkStatus();
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as %s, whatever the reachability', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createNetworkStatus().isConnected()).toBe(expected);
});

test('reports only a lost or regained connection', () => {
  const listener = jest.fn();
  createNetworkStatus().onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

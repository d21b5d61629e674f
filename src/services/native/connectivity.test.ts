import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

it("checks reachability against the app's own server", () => {
  createConnectivity('https://api.rahle.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.rahle.test/health',
      useNativeReachability: false,
    }),
  );
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])('reports $expected for connected $isConnected and reachable $isInternetReachable', (state) => {
  const listener = jest.fn();
  createConnectivity('https://api.rahle.test').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as unknown as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(state.expected);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchConnectivity } from './watchConnectivity';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  watchConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

it('turns off the reachability requests', () => {
  watchConnectivity(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('refreshes the state on return to the foreground', () => {
  watchConnectivity(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off the reachability probe once, and follows isConnected alone', () => {
  const connectivity = createConnectivity();
  const handler = jest.fn();
  connectivity.onConnectionChange(() => {});
  connectivity.onConnectionChange(handler);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false])
    emitState({ isConnected, isInternetReachable: false });

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(handler.mock.calls).toEqual([[null], [true], [false]]);
});

import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createNetworkMonitor} from '../../src/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';
const DISCONNECTED = {isConnected: false, isInternetReachable: null};
const CHECKING = {isConnected: true, isInternetReachable: null};
const REACHABLE = {isConnected: true, isInternetReachable: true};
const UNREACHABLE = {isConnected: true, isInternetReachable: false};

it('checks reachability against the API', () => {
  createNetworkMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
});

it.each([
  ['nothing during the first check', [CHECKING], []],
  ['offline without a connection', [DISCONNECTED], [false]],
  [
    'offline once while checks keep failing',
    [UNREACHABLE, CHECKING, UNREACHABLE],
    [false],
  ],
  [
    'each change',
    [REACHABLE, DISCONNECTED, CHECKING, REACHABLE],
    [true, false, true],
  ],
])('reports %s', (_description, states, expectedValues) => {
  const listener = jest.fn();
  createNetworkMonitor(API_URL).addConnectivityListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  states.forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

it('checks again when the app returns to the foreground', () => {
  createNetworkMonitor(API_URL);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

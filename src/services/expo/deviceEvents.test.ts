import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { onConnectivityChange } from './deviceEvents';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('the reachability request is disabled', () => {
  onConnectivityChange(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('connectivity is read again when the app becomes active', () => {
  onConnectivityChange(jest.fn());
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  setAppState?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

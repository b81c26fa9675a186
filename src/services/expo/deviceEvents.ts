import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/types/device';

/** The `inactive` state of iOS counts as background: it is the last one in which brightness can be restored. */
export function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
  // By default, NetInfo polls a Google server on iOS for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS does not report a change that happened while the app was suspended.
  const unsubscribeForeground = onForegroundChange((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });
  return () => {
    unsubscribeNetwork();
    unsubscribeForeground();
  };
}

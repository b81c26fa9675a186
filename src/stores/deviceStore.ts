import { createStore, type StoreApi } from 'zustand';

import { MS_PER_MINUTE } from '@/constants/time';
import type { DeviceServices } from '@/services/deviceServices';
import type { PermissionStatus, Unsubscribe } from '@/types/device';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Updated at the start of each minute and on foreground. */
  now: Date;
  /** Null until the system has been queried. */
  notificationPermission: PermissionStatus | null;
  needsExactAlarmSetup: boolean;
  /** The path of a link that was opened while signed out. */
  deferredLinkPath: string | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    now: new Date(),
    notificationPermission: null,
    needsExactAlarmSetup: false,
    deferredLinkPath: null,
  }));
}

/** Keeps `store` current until the returned function is called. */
export function monitorDevice(store: DeviceStore, services: DeviceServices): Unsubscribe {
  let clockTimer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    clearTimeout(clockTimer);
    store.setState({ now: new Date() });
    clockTimer = setTimeout(updateClock, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  function handleForegroundChange(isForeground: boolean): void {
    store.setState({ isForeground });
    if (!isForeground) return;
    updateClock();
    services.notifications
      .getPermission()
      .then(
        (notificationPermission) => store.setState({ notificationPermission }),
        services.crashReporter.reportError,
      );
    services.exactAlarms
      ?.hasOpenedSettings()
      .then(
        (hasOpened) => store.setState({ needsExactAlarmSetup: !hasOpened }),
        services.crashReporter.reportError,
      );
  }

  handleForegroundChange(true);
  const unsubscribeForeground = services.onForegroundChange(handleForegroundChange);
  const unsubscribeConnectivity = services.onConnectivityChange((isOnline) => store.setState({ isOnline }));
  return () => {
    clearTimeout(clockTimer);
    unsubscribeForeground();
    unsubscribeConnectivity();
  };
}

/** Calls `listener` when the app returns to the foreground or the phone reconnects. */
export function onResume(store: DeviceStore, listener: () => void): Unsubscribe {
  return store.subscribe((state, previous) => {
    if ((state.isOnline && !previous.isOnline) || (state.isForeground && !previous.isForeground)) listener();
  });
}

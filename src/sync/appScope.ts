import { type ApiClient, createApiClient } from '@/api/client';
import type { DeviceServices } from '@/services/deviceServices';
import { createDeviceStore, type DeviceStore, monitorDevice, onResume } from '@/stores/deviceStore';
import { createToastStore, type ToastStore } from '@/stores/toastStore';
import type { Unsubscribe } from '@/types/device';

import { AuthController } from './auth/AuthController';

/** Everything that exists whether or not a user is signed in. */
export interface AppScope {
  services: DeviceServices;
  /** A client with no token, for sign-in. */
  publicApi: ApiClient;
  auth: AuthController;
  deviceStore: DeviceStore;
  toastStore: ToastStore;
}

export function createAppScope(services: DeviceServices): AppScope {
  return {
    services,
    publicApi: createApiClient({ baseUrl: services.apiUrl, adapter: services.httpAdapter }),
    auth: new AuthController(services),
    deviceStore: createDeviceStore(),
    toastStore: createToastStore(),
  };
}

/** Restores the signed-in user and follows the device's state until the returned function is called. */
export function startAppScope({ services, auth, deviceStore }: AppScope): Unsubscribe {
  const stopMonitoring = monitorDevice(deviceStore, services);
  const unsubscribeResume = onResume(deviceStore, () => auth.revokeSignedOutTokens());
  void auth.restoreUser();
  auth.revokeSignedOutTokens();

  return () => {
    stopMonitoring();
    unsubscribeResume();
    const state = auth.store.getState();
    if (state.status === 'signedIn') void state.scope.closeScope();
  };
}

import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/deviceServices';
import { createExpoServices } from '@/services/expo/createExpoServices';

import { addSimulatedTaps, type TappableNotifications } from './standIns/addSimulatedTaps';
import { createBrowserServices } from './standIns/browserServices';
import { FakePushGateway } from './standIns/FakePushGateway';
import { SimulatedLocation } from './standIns/SimulatedLocation';

export interface DevServices extends DeviceServices {
  push: FakePushGateway;
  location: SimulatedLocation;
  notifications: TappableNotifications;
}

/** The phone's own services, with stand-ins for those that the dev panel controls or a browser lacks. */
export function createDevServices(): DevServices {
  const services = { ...createExpoServices(), ...(Platform.OS === 'web' && createBrowserServices()) };
  return {
    ...services,
    apiUrl: getApiUrl(),
    push: new FakePushGateway(`dev-${services.createId()}`),
    location: new SimulatedLocation(services.location),
    notifications: addSimulatedTaps(services.notifications),
  };
}

function getApiUrl(): string {
  // End-to-end tests share one bundle, and give each page the address of its own server.
  const overrideUrl = Platform.OS === 'web' ? localStorage.getItem('cuspid.dev.apiUrl') : null;
  // On a phone, @expo/metro-runtime defines `location` from the bundle's URL.
  return overrideUrl ?? getDefaultApiUrl(location.hostname);
}

function getDefaultApiUrl(bundleHost: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`
  );
}

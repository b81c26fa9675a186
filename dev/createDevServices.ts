import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/deviceServices';
import { createExpoServices } from '@/services/expo/createExpoServices';

import { createBrowserServices } from './standIns/browserServices';
import { FakePushGateway } from './standIns/FakePushGateway';

/** The phone's own services, with stand-ins for those that a browser lacks. */
export function createDevServices(): DeviceServices {
  const expoServices = createExpoServices();
  const services = { ...expoServices, push: new FakePushGateway(`dev-${expoServices.createId()}`) };
  if (Platform.OS !== 'web') {
    return { ...services, apiUrl: getApiUrl(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost') };
  }
  // End-to-end tests share one bundle, and give each page the address of its own server.
  const apiUrl = localStorage.getItem('cuspid.dev.apiUrl') ?? getApiUrl(location.hostname);
  return { ...services, ...createBrowserServices(), apiUrl };
}

function getApiUrl(bundleHost: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`
  );
}

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProvider } from '@/providers/AppProvider';
import type { DeviceServices } from '@/services/deviceServices';

const routeModules = require.context('./app', true, /\.tsx$/);

export function createApp(services: DeviceServices): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactNode {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routeModules} />
      </AppProvider>
    );
  };
}

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from 'react';

import { AppProvider } from '@/providers/AppProvider';
import type { DeviceServices } from '@/services/deviceServices';

const routeModules = require.context('./app', true, /\.tsx$/);

/** `Wrapper` renders around the routes, inside the app's providers. */
export function createApp(
  services: DeviceServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactNode {
    return (
      <AppProvider services={services}>
        <Wrapper>
          <ExpoRoot context={routeModules} />
        </Wrapper>
      </AppProvider>
    );
  };
}

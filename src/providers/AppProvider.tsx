import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { DeviceServices } from '@/services/deviceServices';
import { createAppScope, startAppScope } from '@/sync/appScope';

import { AppScopeContext } from './contexts';

interface AppProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [scope] = useState(() => createAppScope(services));
  // Serves the sign-in requests. Each signed-in user has a client of their own.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );

  useEffect(() => startAppScope(scope), [scope]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppScopeContext value={scope}>{children}</AppScopeContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

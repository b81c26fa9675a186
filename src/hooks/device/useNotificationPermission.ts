import { useStore } from 'zustand';

import { useAppScope } from '@/providers/contexts';
import type { PermissionStatus } from '@/types/device';

export function useNotificationPermission(): PermissionStatus | null {
  return useStore(useAppScope().deviceStore, (state) => state.notificationPermission);
}

/** Returns a function that shows the system prompt unless the user has already answered it. */
export function useNotificationPrompt(): () => void {
  const { deviceStore, services } = useAppScope();
  return () => {
    if (deviceStore.getState().notificationPermission !== 'undetermined') return;
    services.notifications
      .requestPermission()
      .then(
        (notificationPermission) => deviceStore.setState({ notificationPermission }),
        services.crashReporter.reportError,
      );
  };
}

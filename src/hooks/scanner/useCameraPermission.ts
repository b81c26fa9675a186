import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { toPermissionStatus } from '@/services/expo/toPermissionStatus';
import type { PermissionStatus } from '@/types/device';

import { useIsScreenActive } from '../device/useDeviceState';
import { useServices } from '../device/useServices';

interface CameraPermission {
  /** Null until the system has been queried. */
  permission: PermissionStatus | null;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermission {
  const { crashReporter } = useServices();
  const [response, requestResponse, refreshResponse] = useCameraPermissions({ get: false });
  const isActive = useIsScreenActive();

  // The user may have changed the permission in system settings.
  useEffect(() => {
    if (isActive) refreshResponse().catch(crashReporter.reportError);
  }, [crashReporter, isActive, refreshResponse]);

  return {
    permission: response && toPermissionStatus(response),
    requestPermission: () => void requestResponse().catch(crashReporter.reportError),
  };
}

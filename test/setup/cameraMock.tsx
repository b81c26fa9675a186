import { createPermissionHook, type PermissionResponse, type PermissionStatus } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { View } from 'react-native';

import type { PermissionStatus as AppPermissionStatus } from '@/types/device';

interface CameraPermission {
  status: AppPermissionStatus;
  /** The user's answer to the permission prompt. */
  promptResult: AppPermissionStatus;
}

const DEFAULT_PERMISSION: CameraPermission = { status: 'granted', promptResult: 'granted' };

/** Tests assign to it. It is reset before each test. */
export const cameraPermission = { ...DEFAULT_PERMISSION };

export function resetCameraPermission() {
  Object.assign(cameraPermission, DEFAULT_PERMISSION);
}

async function getPermission(): Promise<PermissionResponse> {
  const { status } = cameraPermission;
  return {
    status: status as PermissionStatus,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

function requestPermission() {
  if (cameraPermission.status === 'undetermined') cameraPermission.status = cameraPermission.promptResult;
  return getPermission();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: requestPermission,
});

export function CameraView(props: CameraViewProps) {
  return <View testID="camera" {...props} />;
}

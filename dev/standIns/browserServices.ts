import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/services/deviceServices';
import type { SharedDocument } from '@/services/sharingService';
import type { PermissionStatus } from '@/types/device';

import { InMemoryNotifications } from './InMemoryNotifications';
import { createKeyValueFiles } from './keyValueFiles';

const PERMISSION_KEY = 'cuspid.dev.notificationPermission';

/** Remembers the permission across page loads, as a phone does across launches. */
class BrowserNotifications extends InMemoryNotifications {
  override permission = (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;

  override async requestPermission(): Promise<PermissionStatus> {
    localStorage.setItem(PERMISSION_KEY, await super.requestPermission());
    return this.permission;
  }
}

export function createBrowserServices(): Partial<DeviceServices> {
  const ignoreCall = (): Promise<void> => Promise.resolve();
  return {
    secureStorage: AsyncStorage,
    files: createKeyValueFiles(AsyncStorage),
    sharing: { shareDocument: downloadDocument, deleteSharedFiles: ignoreCall },
    notifications: new BrowserNotifications(),
    display: { raiseBrightness: ignoreCall, restoreBrightness: ignoreCall, setKeepAwake: ignoreCall },
    playHaptic: ignoreCall,
    openSystemSettings: async () => alert('On a phone, this opens the system settings for Cuspid.'),
  };
}

/** A browser cannot print to a file, so a PDF is downloaded as its HTML source. */
async function downloadDocument({ baseName, format, content }: SharedDocument): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = `${baseName}.${format === 'pdf' ? 'html' : format}`;
  link.click();
}

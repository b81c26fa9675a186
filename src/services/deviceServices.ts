import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AxiosAdapter } from 'axios';

import type { Schemas } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

import type { CrashReporter } from './crashReporter';
import type { ExactAlarmService } from './exactAlarmService';
import type { FileService } from './fileService';
import type { LinkService } from './linkService';
import type { LocationService } from './locationService';
import type { NotificationService } from './notificationService';
import type { PushGateway } from './pushGateway';
import type { SharingService } from './sharingService';
import type { WebSocketFactory } from './webSocket';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface DisplayService {
  /** Sets full brightness until `restoreBrightness` is called. */
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
  /** The screen stays awake while any `tag` is active. */
  setKeepAwake(tag: string, isActive: boolean): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

/** Everything that the app needs from the phone. An entry point passes an implementation to `createApp`. */
export interface DeviceServices {
  apiUrl: string;
  /** Defaults to axios's own adapter. */
  httpAdapter?: AxiosAdapter;
  openWebSocket: WebSocketFactory;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileService;
  sharing: SharingService;
  notifications: NotificationService;
  /** Absent on a phone that allows exact alarms by default. */
  exactAlarms?: ExactAlarmService;
  links: LinkService;
  push: PushGateway;
  pushPlatform: Schemas['PushPlatform'];
  location: LocationService;
  display: DisplayService;
  crashReporter: CrashReporter;
  createId(): string;
  /** Stores the image in the disk cache. Resolves with false when the download fails. */
  cacheImage(url: string): Promise<boolean>;
  playHaptic(feedback: HapticFeedback): void;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<unknown>;
  /** Calls `listener` with the current value, then after each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

import { randomUUID } from 'node:crypto';

import type { DeviceServices } from '@/services/deviceServices';

import { FakeDisplay } from './FakeDisplay';
import type { FakeExactAlarms } from './FakeExactAlarms';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeSharing } from './FakeSharing';
import { FakeStorage } from './FakeStorage';
import { Emitter } from '../../dev/standIns/Emitter';
import { FakePushGateway } from '../../dev/standIns/FakePushGateway';
import { InMemoryNotifications } from '../../dev/standIns/InMemoryNotifications';
import { createKeyValueFiles } from '../../dev/standIns/keyValueFiles';
import { FakeApi } from '../fakeApi/FakeApi';
import { FakeLiveServer } from '../fakeApi/FakeLiveServer';

/** A phone and the server that it reaches. Its state outlives each launch of the app. */
export class FakeDevice implements DeviceServices {
  readonly api = new FakeApi();
  readonly apiUrl = 'https://api.example.com';
  readonly httpAdapter = this.api.adapter;
  readonly liveServer = new FakeLiveServer(this.api);
  readonly openWebSocket = this.liveServer.openWebSocket;
  readonly storage = new FakeStorage();
  readonly secureStorage = new FakeStorage();
  readonly files = createKeyValueFiles(this.storage);
  readonly sharing = new FakeSharing();
  readonly notifications = new InMemoryNotifications();
  /** A test sets it to simulate Android 14. */
  exactAlarms?: FakeExactAlarms;
  readonly links = new FakeLinks();
  readonly push = new FakePushGateway('device-token');
  readonly pushPlatform = 'ios';
  readonly location = new FakeLocation();
  readonly display = new FakeDisplay();
  readonly crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };
  readonly createId = randomUUID;
  readonly cacheImage = jest.fn(async (_url: string) => true);
  readonly playHaptic = jest.fn();
  readonly openSystemSettings = jest.fn(async () => {});
  readonly openUrl = jest.fn(async (_url: string) => {});

  private readonly connectivity = new Emitter<boolean>();
  private readonly foreground = new Emitter<boolean>();

  onConnectivityChange(listener: (isOnline: boolean) => void) {
    listener(!this.api.isOffline);
    return this.connectivity.addListener(listener);
  }

  onForegroundChange(listener: (isForeground: boolean) => void) {
    return this.foreground.addListener(listener);
  }

  setAirplaneMode(isEnabled: boolean) {
    this.api.setOffline(isEnabled);
    this.connectivity.emitValue(!isEnabled);
  }

  setForeground(isForeground: boolean) {
    this.foreground.emitValue(isForeground);
  }
}

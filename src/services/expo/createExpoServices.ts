import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { cacheExpoImage } from './cacheExpoImage';
import { onConnectivityChange, onForegroundChange } from './deviceEvents';
import { createExpoDisplay } from './expoDisplay';
import { createExpoExactAlarms } from './expoExactAlarms';
import { expoFiles } from './expoFiles';
import { expoLinks } from './expoLinks';
import { expoLocation } from './expoLocation';
import { createExpoNotifications } from './expoNotifications';
import { createExpoPushGateway } from './expoPushGateway';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import { installCryptoPolyfill } from './installCryptoPolyfill';
import { openWebSocket } from './openWebSocket';
import { playExpoHaptic } from './playExpoHaptic';
import { createSentryCrashReporter } from './sentryCrashReporter';
import type { DeviceServices } from '../deviceServices';

export function createExpoServices(): DeviceServices {
  installCryptoPolyfill();
  const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
  return {
    apiUrl,
    crashReporter: createSentryCrashReporter(sentryDsn),
    openWebSocket,
    storage: AsyncStorage,
    secureStorage: expoSecureStorage,
    files: expoFiles,
    sharing: expoSharing,
    notifications: createExpoNotifications(),
    exactAlarms: createExpoExactAlarms(),
    links: expoLinks,
    push: createExpoPushGateway(),
    pushPlatform: Platform.OS === 'ios' ? 'ios' : 'android',
    location: expoLocation,
    display: createExpoDisplay(),
    // Hermes has no `crypto.getRandomValues`.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    cacheImage: cacheExpoImage,
    playHaptic: playExpoHaptic,
    openSystemSettings: Linking.openSettings,
    openUrl: Linking.openURL,
    onConnectivityChange,
    onForegroundChange,
  };
}

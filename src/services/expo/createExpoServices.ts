import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { cacheExpoImage } from './cacheExpoImage';
import { createExpoDisplay } from './expoDisplay';
import { expoFiles } from './expoFiles';
import { expoLocation } from './expoLocation';
import { createExpoNotifications } from './expoNotifications';
import { createExpoPushGateway } from './expoPushGateway';
import { expoSharing } from './expoSharing';
import { installCryptoPolyfill } from './installCryptoPolyfill';
import { openWebSocket } from './openWebSocket';
import { playExpoHaptic } from './playExpoHaptic';
import { createSentryCrashReporter } from './sentryCrashReporter';
import type { DeviceServices } from '../deviceServices';

// iOS can start the app while the phone is locked, and a token must not move to another phone in a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoServices(): DeviceServices {
  installCryptoPolyfill();
  const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
  return {
    apiUrl,
    crashReporter: createSentryCrashReporter(sentryDsn),
    openWebSocket,
    storage: AsyncStorage,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    files: expoFiles,
    sharing: expoSharing,
    notifications: createExpoNotifications(),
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
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}

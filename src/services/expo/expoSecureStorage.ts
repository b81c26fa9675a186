import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../deviceServices';

// iOS can start the app while the phone is locked, and a token must not move to another phone in a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getMarkerKey(key: string): string {
  return `${key}.is-stored`;
}

/**
 * The iOS keychain outlives the app, so a reinstall would sign the previous user in. An item is returned only
 * while its marker exists in AsyncStorage, which is deleted with the app.
 */
export const expoSecureStorage: SecureStorage = {
  async getItem(key) {
    const [marker, value] = await Promise.all([
      AsyncStorage.getItem(getMarkerKey(key)),
      SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    ]);
    return marker === null ? null : value;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

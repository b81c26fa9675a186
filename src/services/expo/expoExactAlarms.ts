import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExactAlarmService } from '../exactAlarmService';

const ANDROID_14_API_LEVEL = 34;
const OPENED_KEY = 'cuspid.v1.exact-alarm-settings-opened';

/** Returns undefined on a phone that allows exact alarms by default. */
export function createExpoExactAlarms(): ExactAlarmService | undefined {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL) return undefined;
  return {
    hasOpenedSettings: async () => (await AsyncStorage.getItem(OPENED_KEY)) !== null,
    async openSettings() {
      // The app's own page in system settings has the same switch.
      await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(Linking.openSettings);
      await AsyncStorage.setItem(OPENED_KEY, 'true');
    },
  };
}

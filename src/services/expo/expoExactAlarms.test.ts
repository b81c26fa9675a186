import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { createExpoExactAlarms } from './expoExactAlarms';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function createOnAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createExpoExactAlarms();
}

beforeEach(async () => {
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  await AsyncStorage.clear();
});

test('Android 13 needs no service', () => {
  expect(createOnAndroid(33)).toBeUndefined();
});

test('a new installation has not opened the settings', async () => {
  expect(await createOnAndroid(34)?.hasOpenedSettings()).toBe(false);
});

test('a later launch knows that the settings were opened', async () => {
  await createOnAndroid(34)?.openSettings();

  expect(await createOnAndroid(34)?.hasOpenedSettings()).toBe(true);
});

test('the settings of the app open when the intent is rejected', async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

  await createOnAndroid(34)?.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

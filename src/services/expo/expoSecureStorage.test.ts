import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

beforeEach(() => expoSecureStorage.setItem('credentials', 'token'));

test('a stored item is returned', async () => {
  expect(await expoSecureStorage.getItem('credentials')).toBe('token');
});

test('a removed item is absent', async () => {
  await expoSecureStorage.removeItem('credentials');

  expect(await expoSecureStorage.getItem('credentials')).toBeNull();
});

test('an item that an earlier installation left in the keychain is absent', async () => {
  await AsyncStorage.clear();

  expect(await expoSecureStorage.getItem('credentials')).toBeNull();
});

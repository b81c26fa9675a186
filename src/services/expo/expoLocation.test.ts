import * as Location from 'expo-location';

import { expoLocation } from './expoLocation';

jest.mock('expo-location');

const { getCurrentPositionAsync, getForegroundPermissionsAsync, requestForegroundPermissionsAsync } =
  jest.mocked(Location);

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s without a prompt', async (response, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await expoLocation.getPermission()).toBe(expectedStatus);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission returns the answer to the foreground prompt', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  } as Location.LocationPermissionResponse);

  expect(await expoLocation.requestPermission()).toBe('granted');
});

test('getPosition returns only the latitude and longitude of a current fix', async () => {
  const coords = { latitude: -33.875, longitude: 151.199, altitude: 12, speed: 1 };
  getCurrentPositionAsync.mockResolvedValue({ coords } as Location.LocationObject);

  expect(await expoLocation.getPosition()).toEqual({ latitude: -33.875, longitude: 151.199 });
});

test('getPosition rejects when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(expoLocation.getPosition()).rejects.toThrow('Location services are disabled');
});

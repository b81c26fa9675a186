import { Linking } from 'react-native';

import { expoLinks } from './expoLinks';

test.each([
  ['cuspid://sessions/1', '/sessions/1'],
  ['cuspid:///settings', '/settings'],
  ['cuspid:///', null],
  ['exp://192.0.2.1:8081', null],
  [null, null],
])('the launch URL %s has the path %s', async (url, expectedPath) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await expoLinks.getLaunchPath()).toBe(expectedPath);
});

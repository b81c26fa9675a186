import { Image } from 'expo-image';

import { cacheExpoImage } from './cacheExpoImage';

jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn(), prefetch: jest.fn() } }));

const IMAGE_URL = 'https://api.example.com/images/logo.png';
const { getCachePathAsync, prefetch } = jest.mocked(Image);

beforeEach(() => void prefetch.mockReset());

test('an image that is on disk is not prefetched', async () => {
  getCachePathAsync.mockResolvedValue('/cache/logo.png');

  const isCached = await cacheExpoImage(IMAGE_URL);

  expect(isCached).toBe(true);
  expect(prefetch).not.toHaveBeenCalled();
});

test.each([true, false])('any other image is prefetched to disk, with the result %s', async (expected) => {
  getCachePathAsync.mockResolvedValue(null);
  prefetch.mockResolvedValue(expected);

  const isCached = await cacheExpoImage(IMAGE_URL);

  expect(isCached).toBe(expected);
  expect(prefetch).toHaveBeenCalledWith(IMAGE_URL, 'disk');
});

import { createImagePrefetcher } from './imagePrefetcher';

function createTestPrefetcher() {
  const requestedUrls: string[] = [];
  const resolversByUrl = new Map<string, (isCached: boolean) => void>();
  const prefetchImages = createImagePrefetcher({
    cacheImage(url) {
      requestedUrls.push(url);
      return new Promise((resolve) => resolversByUrl.set(url, resolve));
    },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
  });

  async function finishDownload(url: string, isCached = true) {
    resolversByUrl.get(url)?.(isCached);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { prefetchImages, requestedUrls, finishDownload };
}

beforeEach(() => void jest.useFakeTimers());

test('starts at most three downloads at once', () => {
  const { prefetchImages, requestedUrls } = createTestPrefetcher();

  prefetchImages(['a', 'b']);
  prefetchImages(['c', 'd', 'e']);

  expect(requestedUrls).toEqual(['a', 'b', 'c']);
});

test.each([true, false])('starts the next download when one resolves with %s', async (isCached) => {
  const { prefetchImages, requestedUrls, finishDownload } = createTestPrefetcher();
  prefetchImages(['a', 'b', 'c', 'd', 'e']);

  await finishDownload('b', isCached);

  expect(requestedUrls).toEqual(['a', 'b', 'c', 'd']);
});

test('skips a URL that is repeated, cached or in progress', async () => {
  const { prefetchImages, requestedUrls, finishDownload } = createTestPrefetcher();
  prefetchImages(['a', 'a', 'b']);
  await finishDownload('a');

  prefetchImages(['a', 'b', 'c']);

  expect(requestedUrls).toEqual(['a', 'b', 'c']);
});

test('an empty list cancels the downloads that have not started', async () => {
  const { prefetchImages, requestedUrls, finishDownload } = createTestPrefetcher();
  prefetchImages(['a', 'b', 'c', 'd']);

  prefetchImages([]);
  await finishDownload('a');

  expect(requestedUrls).toEqual(['a', 'b', 'c']);
});

import type { DeviceServices } from '@/services/deviceServices';

/** Leaves bandwidth for API requests and for the images on screen. */
const MAX_CONCURRENT_DOWNLOADS = 3;

/** Replaces the URLs that are waiting for download. Downloads in progress continue. */
export type ImagePrefetcher = (urls: string[]) => void;

/** Requests each URL once. A failed URL is requested again by the next call that includes it. */
export function createImagePrefetcher({
  cacheImage,
  crashReporter,
}: Pick<DeviceServices, 'cacheImage' | 'crashReporter'>): ImagePrefetcher {
  const requestedUrls = new Set<string>();
  let waitingUrls: string[] = [];
  let downloadCount = 0;

  function startDownloads(): void {
    for (const url of waitingUrls.splice(0, MAX_CONCURRENT_DOWNLOADS - downloadCount))
      void downloadImage(url);
  }

  async function downloadImage(url: string): Promise<void> {
    requestedUrls.add(url);
    downloadCount += 1;
    const isCached = await cacheImage(url).catch(crashReporter.reportError);
    downloadCount -= 1;
    if (!isCached) requestedUrls.delete(url);
    startDownloads();
  }

  return (urls) => {
    waitingUrls = [...new Set(urls)].filter((url) => !requestedUrls.has(url));
    startDownloads();
  };
}

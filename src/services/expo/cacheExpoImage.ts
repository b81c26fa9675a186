import { Image } from 'expo-image';

export async function cacheExpoImage(url: string): Promise<boolean> {
  // `prefetch` decodes the image even when it is already on disk.
  const isCached = (await Image.getCachePathAsync(url)) !== null;
  return isCached || Image.prefetch(url, 'disk');
}

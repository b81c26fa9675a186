import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppScope } from '@/providers/contexts';
import { createImagePrefetcher } from '@/sync/imagePrefetcher';

import { useContent } from './useContent';

/** Stores the selected event's photos and logos on the phone, so that they show offline. */
export function useImagePrefetch(): void {
  const { services, deviceStore } = useAppScope();
  const canDownload = useStore(deviceStore, ({ isOnline, isForeground }) => isOnline && isForeground);
  const { data: speakers } = useContent('speakers');
  const { data: exhibitors } = useContent('exhibitors');
  const { data: sponsors } = useContent('sponsors');
  const [prefetchImages] = useState(() => createImagePrefetcher(services));

  useEffect(() => {
    if (!canDownload) return;
    const paths = [
      ...sponsors.map(({ logoUrl }) => logoUrl),
      ...speakers.map(({ photoUrl }) => photoUrl),
      ...exhibitors.map(({ logoUrl }) => logoUrl),
    ];
    prefetchImages(paths.filter((path) => path !== null).map((path) => services.apiUrl + path));
    return () => prefetchImages([]);
  }, [canDownload, exhibitors, prefetchImages, services, speakers, sponsors]);
}

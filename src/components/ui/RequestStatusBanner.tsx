import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/device/useDeviceState';

import { Banner, ErrorBanner } from './Banner';

interface RequestStatusBannerProps {
  offlineMessage: string;
  errorMessage: string | null;
}

/** For a request that is not queued: says why it failed or, before an attempt, that it needs the network. */
export function RequestStatusBanner({ offlineMessage, errorMessage }: RequestStatusBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (errorMessage) return <ErrorBanner message={errorMessage} />;
  return isOnline ? null : <Banner icon="offline" tone="warning" message={offlineMessage} />;
}

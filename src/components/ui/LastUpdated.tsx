import { type ReactNode, use } from 'react';

import { getDeviceZone } from '@/helpers/time/eventTime';
import { appendZoneLabel, formatRelativeToDay } from '@/helpers/time/formatTime';
import { useIsOnline, useNow } from '@/hooks/device/useDeviceState';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';
import { EventContext } from '@/providers/contexts';
import type { LoadState } from '@/types/loadState';

import { AppText } from './AppText';
import { Banner } from './Banner';

interface LastUpdatedProps {
  loadState: LoadState;
  color?: 'secondary' | 'onDark';
  className?: string;
}

function useLastUpdatedText({ updatedAt }: LoadState): string | null {
  const now = useNow();
  const event = use(EventContext);
  if (updatedAt === 0) return null;

  // A no-break space keeps "am" on the line of its time.
  const time = formatRelativeToDay(event ?? getDeviceZone(updatedAt), updatedAt, now).replace(
    / (?=[ap]m$)/,
    '\u00a0',
  );
  return t('common.lastUpdated', { time: event ? appendZoneLabel(time, event, updatedAt) : time });
}

export function LastUpdated({
  loadState,
  color = 'secondary',
  className = 'py-3 text-center',
}: LastUpdatedProps): ReactNode {
  const text = useLastUpdatedText(loadState);
  if (!text) return null;
  return (
    <AppText variant="caption" color={color} className={className}>
      {text}
    </AppText>
  );
}

/** Shown only while the phone is offline and the screen has cached data. */
export function OfflineBanner({ loadState }: { loadState: LoadState }): ReactNode {
  const isOnline = useIsOnline();
  const text = useLastUpdatedText(loadState);
  if (isOnline || !text) return null;
  return <Banner icon="offline" message={`${t('common.offline')} ${text}`} />;
}

/** The stamp beside a tab's title. `OfflineBanner` replaces it while the phone is offline. */
export function HeaderLastUpdated({ loadState }: { loadState: LoadState }): ReactNode {
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  return isOnline && !isLargeText ? (
    <LastUpdated loadState={loadState} className="max-w-40 pr-2.5 text-right" />
  ) : null;
}

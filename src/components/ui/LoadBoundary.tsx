import type { ReactNode } from 'react';

import { useRefresh } from '@/hooks/ui/useRefresh';
import { t } from '@/i18n';
import type { LoadState } from '@/types/loadState';

import { Skeleton } from './Skeleton';
import { StatusView } from './StatusView';

/** Shows a skeleton or an error with retry until the data is ready, then `children`. */
export function LoadBoundary({
  loadState,
  children,
}: {
  loadState: LoadState;
  children: ReactNode;
}): ReactNode {
  const { isRefreshing, startRefresh } = useRefresh(loadState);
  if (loadState.status === 'ready') return children;
  if (loadState.status === 'loading') return <Skeleton />;
  return (
    <StatusView
      icon="offline"
      tone="secondary"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: startRefresh, isLoading: isRefreshing }}
    />
  );
}

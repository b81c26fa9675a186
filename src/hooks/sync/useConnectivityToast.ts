import { useEffect } from 'react';

import { t } from '@/i18n';
import { useAppScope } from '@/providers/contexts';

import { useToast } from '../ui/useToast';

export function useConnectivityToast(): void {
  const { deviceStore } = useAppScope();
  const showToast = useToast();

  useEffect(
    () =>
      deviceStore.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline)
          showToast({ message: t(isOnline ? 'common.backOnline' : 'common.wentOffline') });
      }),
    [deviceStore, showToast],
  );
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { KioskScan } from '@/helpers/kiosk/admissions';
import { t } from '@/i18n';
import { useEvent, useUserScope } from '@/providers/contexts';
import { filterKioskScans } from '@/queries/kiosk/kioskScanMutation';
import type { QueuedMutation, QueueState } from '@/stores/queueStore';

import { useServices } from '../device/useServices';
import { useToast } from '../ui/useToast';

/** Returns the kiosk's scans at the selected event that are in one of the queue's lists, oldest first. */
export function useQueuedScans(listName: keyof QueueState): QueuedMutation<KioskScan>[] {
  const event = useEvent();
  return useStore(
    useUserScope().queue.store,
    useShallow((state) => filterKioskScans(state[listName], event.id)),
  );
}

interface RejectedScanActions {
  resendScan: (mutationId: string) => void;
  removeScan: (mutationId: string) => void;
}

export function useRejectedScanActions(): RejectedScanActions {
  const { queue } = useUserScope();
  const { crashReporter } = useServices();
  const showToast = useToast();

  function handleStorageError(error: unknown): void {
    crashReporter.reportError(error);
    showToast({ message: t('common.saveFailed') });
  }

  return {
    resendScan: (mutationId) => void queue.resendMutation(mutationId).catch(handleStorageError),
    removeScan: (mutationId) => void queue.dismissRejection(mutationId).catch(handleStorageError),
  };
}

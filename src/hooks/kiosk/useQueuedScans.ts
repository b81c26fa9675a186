import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { KioskScan } from '@/helpers/kiosk/admissions';
import { useEvent, useUserScope } from '@/providers/contexts';
import { filterKioskScans } from '@/queries/kiosk/kioskScanMutation';
import type { QueuedMutation, QueueState } from '@/stores/queueStore';

/** Returns the kiosk's scans at the selected event that are in one of the queue's lists, oldest first. */
export function useQueuedScans(listName: keyof QueueState): QueuedMutation<KioskScan>[] {
  const event = useEvent();
  return useStore(
    useUserScope().queue.store,
    useShallow((state) => filterKioskScans(state[listName], event.id)),
  );
}

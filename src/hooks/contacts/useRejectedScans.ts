import { t } from '@/i18n';
import { useEvent, useUserScope } from '@/providers/contexts';
import { contactMutation } from '@/queries/connections/contactMutation';
import { filterMutations } from '@/queries/mutationDefinition';

import { useServices } from '../device/useServices';
import { useToast } from '../ui/useToast';

interface RejectedScanActions {
  resendScans: (badgeHash: string) => Promise<void>;
  discardScans: (badgeHash: string) => Promise<void>;
}

/** One badge can have several rejected scans, because each edit of a pending connection is a scan. */
export function useRejectedScans(): RejectedScanActions {
  const event = useEvent();
  const { queue } = useUserScope();
  const { crashReporter } = useServices();
  const showToast = useToast();

  async function updateScans(
    badgeHash: string,
    updateScan: (mutationId: string) => Promise<void>,
  ): Promise<void> {
    const scans = filterMutations(queue.store.getState().rejected, contactMutation).filter(
      ({ payload }) => payload.eventId === event.id && payload.contactId === badgeHash,
    );
    await Promise.all(scans.map(({ id }) => updateScan(id))).catch((error) => {
      crashReporter.reportError(error);
      showToast({ message: t('common.saveFailed') });
    });
  }

  return {
    resendScans: (badgeHash) => updateScans(badgeHash, (id) => queue.resendMutation(id)),
    discardScans: (badgeHash) => updateScans(badgeHash, (id) => queue.dismissRejection(id)),
  };
}

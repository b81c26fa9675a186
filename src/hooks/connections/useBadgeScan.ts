import type { ScanChange } from '@/helpers/contacts/contactChange';
import { hashBadgeToken } from '@/helpers/kiosk/roster';
import type { Scan } from '@/helpers/scanner/scan';
import { t } from '@/i18n';
import { useEvent, useUserScope } from '@/providers/contexts';

import { useEnqueueChange } from '../contacts/useContactActions';
import { useServices } from '../device/useServices';
import { useOwnExhibitorId } from '../leads/useOwnExhibitorId';
import { useRegistrations } from '../registration/useRegistrations';
import { useToast } from '../ui/useToast';

type ScanDetails = Partial<Pick<ScanChange, 'occurredAt' | 'note' | 'isNotePrivate' | 'leadRating'>>;

/** Returns a function that queues a scan and resolves with its contact's id, or with null after telling the user why not. */
export function useBadgeScan(): (badge: Scan, details?: ScanDetails) => Promise<string | null> {
  const event = useEvent();
  const exhibitorId = useOwnExhibitorId();
  const { getServerTime } = useUserScope();
  const { playHaptic } = useServices();
  const { data: registrations } = useRegistrations();
  const enqueueChange = useEnqueueChange();
  const showToast = useToast();

  return async (badge, details) => {
    if (registrations.some(({ badgeToken, badgeCode }) => [badgeToken, badgeCode].includes(badge.value))) {
      showToast({ message: t('connections.ownBadge') });
      return null;
    }
    const contactId = hashBadgeToken(badge.value);
    const isQueued = await enqueueChange({
      kind: 'scan',
      eventId: event.id,
      exhibitorId,
      contactId,
      badge,
      occurredAt: getServerTime().toISOString(),
      isNotePrivate: exhibitorId === null,
      ...details,
    });
    playHaptic(isQueued ? 'success' : 'error');
    return isQueued ? contactId : null;
  };
}

import { postCheckIn, postDoorScan } from '@/api/checkIns';
import type { ApiClient } from '@/api/client';
import { isRejection } from '@/api/errors';
import { MS_PER_SECOND } from '@/constants/time';
import { rejectAfterTimeout } from '@/helpers/async/rejectAfterTimeout';
import type { KioskScan } from '@/helpers/kiosk/admissions';
import type { CheckedInVerdict, Verdict } from '@/helpers/kiosk/verdict';
import type { QueuedMutation } from '@/stores/queueStore';

import { filterMutations, type MutationContext, type MutationDefinition } from '../mutationDefinition';

const VERIFICATION_TIMEOUT_MS = 2 * MS_PER_SECOND;

export const kioskScanMutation: MutationDefinition<KioskScan> = {
  type: 'recordKioskScan',
  resource: 'kioskScans',
  isResendable: () => true,
  sendMutation: async (context, scan) => void (await sendScan(context, scan)),
};

export function filterKioskScans(mutations: QueuedMutation[], eventId: string): QueuedMutation<KioskScan>[] {
  return filterMutations(mutations, kioskScanMutation).filter(({ payload }) => payload.eventId === eventId);
}

/**
 * Sends `scan` at once, because the queue may have a backlog. Returns null when the server gave no verdict
 * on the badge in time; the caller then queues `scan`, which is safe to repeat.
 */
export async function verifyScan(context: MutationContext, scan: KioskScan): Promise<Verdict | null> {
  try {
    return await rejectAfterTimeout(sendScan(context, scan), VERIFICATION_TIMEOUT_MS);
  } catch (error) {
    return isRejection(error) && error.code === 'badge_not_found' ? { status: 'notRegistered' } : null;
  }
}

async function sendScan({ api, rosters }: MutationContext, scan: KioskScan): Promise<CheckedInVerdict> {
  const verdict = await postScan(api, scan);
  await rosters.getCache(scan.eventId).addAdmission({
    registrationId: verdict.attendee.registrationId,
    sessionId: scan.sessionId,
    occurredAt: verdict.admittedAt,
  });
  return verdict;
}

async function postScan(
  api: ApiClient,
  { eventId, sessionId, ...request }: KioskScan,
): Promise<CheckedInVerdict> {
  if (sessionId) {
    const { recordedAt, isRepeat, ...attendee } = await postDoorScan(api, { ...request, sessionId });
    return { status: 'checkedIn', attendee, admittedAt: recordedAt, isRepeat };
  }
  const { checkedInAt, isRepeat, ...attendee } = await postCheckIn(api, {
    ...request,
    eventId,
    method: 'kiosk',
  });
  return { status: 'checkedIn', attendee, admittedAt: checkedInAt, isRepeat };
}

import type { KioskScan } from '@/helpers/kiosk/admissions';
import { type Attendee, decideScan, type Verdict } from '@/helpers/kiosk/verdict';
import { useEvent, useUserScope } from '@/providers/contexts';
import { filterKioskScans, kioskScanMutation, verifyScan } from '@/queries/kiosk/kioskScanMutation';

import { useKioskDoor } from './useKioskDoor';
import { useServices } from '../device/useServices';

/** Each function resolves with `checkedIn` or `unverified` only once the scan is stored. */
interface ScanRecorder {
  /** Calls `onVerificationStart` when the verdict has to come from the server. */
  recordBadge: (badgeIdentifier: string, onVerificationStart: () => void) => Promise<Verdict>;
  recordAttendee: (attendee: Attendee) => Promise<Verdict>;
}

/** Records scans at the kiosk's current door. */
export function useScanRecorder(): ScanRecorder {
  const scope = useUserScope();
  const eventId = useEvent().id;
  const sessionId = useKioskDoor().session?.id ?? null;
  const { crashReporter } = useServices();

  function createScan(): KioskScan {
    return { eventId, sessionId, occurredAt: scope.getServerTime().toISOString() };
  }

  function enqueueScan(scan: KioskScan, verdictWhenSaved: Verdict): Promise<Verdict> {
    return scope.queue.enqueueMutation(kioskScanMutation, scan).then(
      () => verdictWhenSaved,
      (error) => {
        crashReporter.reportError(error);
        return { status: 'saveFailed' };
      },
    );
  }

  async function recordBadge(badgeIdentifier: string, onVerificationStart: () => void): Promise<Verdict> {
    const scan = createScan();
    const badgeScan = { ...scan, badgeIdentifier };
    const roster = await scope.rosters.getCache(eventId).loadRoster();
    const pendingScans = filterKioskScans(scope.queue.store.getState().pending, eventId).map(
      ({ payload }) => payload,
    );
    const verdict = decideScan(roster, pendingScans, badgeScan);

    if (verdict.status === 'checking') {
      onVerificationStart();
      return (await verifyScan(scope, badgeScan)) ?? enqueueScan(badgeScan, { status: 'unverified' });
    }
    if (verdict.status !== 'checkedIn' || verdict.isRepeat) return verdict;
    return enqueueScan({ ...scan, registrationId: verdict.attendee.registrationId }, verdict);
  }

  function recordAttendee(attendee: Attendee): Promise<Verdict> {
    const scan = { ...createScan(), registrationId: attendee.registrationId };
    return enqueueScan(scan, { status: 'checkedIn', attendee, admittedAt: scan.occurredAt, isRepeat: false });
  }

  return { recordBadge, recordAttendee };
}

import { findAdmissionTime, type KioskScan, listAdmissions } from './admissions';
import { hashBadgeToken, type Roster, type RosterEntry } from './roster';

export type Attendee = Pick<RosterEntry, 'registrationId' | 'name' | 'company' | 'jobRole'>;

export interface CheckedInVerdict {
  status: 'checkedIn';
  attendee: Attendee;
  /** The time of the attendee's first scan at this door. */
  admittedAt: string;
  isRepeat: boolean;
}

export type Verdict =
  CheckedInVerdict | { status: 'notRegistered' | 'checking' | 'unverified' | 'saveFailed' };

/** Decides from the roster alone. Returns `checking` when only the server can identify the badge. */
export function decideScan(
  roster: Roster,
  pendingScans: KioskScan[],
  scan: KioskScan & { badgeIdentifier: string },
): Verdict {
  // The hash of a typed code matches no entry.
  const entry = roster.entriesByTokenHash.get(hashBadgeToken(scan.badgeIdentifier));
  if (!entry) return { status: 'checking' };
  // This is final on a stale roster too, because registering again issues a new badge.
  if (entry.status === 'cancelled') return { status: 'notRegistered' };

  const originalTime = findAdmissionTime(entry, listAdmissions(roster, pendingScans), scan.sessionId);
  return {
    status: 'checkedIn',
    attendee: entry,
    admittedAt: originalTime ?? scan.occurredAt,
    isRepeat: originalTime !== undefined,
  };
}

import type { Admission, Roster, RosterEntry } from './roster';

/** The stored form of a queued scan. It has `badgeIdentifier` when the roster could not identify the attendee. */
export interface KioskScan {
  eventId: string;
  /** Null at the main entrance. */
  sessionId: string | null;
  occurredAt: string;
  registrationId?: string;
  badgeIdentifier?: string;
}

/** Returns this phone's acknowledged and pending scans of attendees whom it can identify. */
export function listAdmissions(roster: Roster, pendingScans: KioskScan[]): Admission[] {
  const identifiedScans = pendingScans.filter(
    (scan): scan is KioskScan & Admission => scan.registrationId !== undefined,
  );
  return [...roster.admissions, ...identifiedScans];
}

/** Returns when `entry` first entered the session, or the event when `sessionId` is null. */
export function findAdmissionTime(
  entry: RosterEntry,
  admissions: Admission[],
  sessionId: string | null,
): string | undefined {
  // A scan at a room door also checks the attendee in to the event.
  const times = admissions
    .filter((admission) => admission.registrationId === entry.registrationId)
    .filter((admission) => sessionId === null || admission.sessionId === sessionId)
    .map(({ occurredAt }) => occurredAt);
  if (sessionId === null && entry.checkedInAt) times.push(entry.checkedInAt);
  return times.sort((first, second) => Date.parse(first) - Date.parse(second))[0];
}

/** Counts everyone known to be checked in to the event, at any door. */
export function countCheckedIn(roster: Roster, admissions: Admission[]): number {
  const admissionsAheadOfRoster = admissions.filter(
    ({ registrationId }) => (roster.entriesById.get(registrationId)?.status ?? 'registered') === 'registered',
  );
  return roster.checkedInEntryCount + countAttendees(admissionsAheadOfRoster);
}

/** The roster holds no attendance, so this counts only the scans of this phone. */
export function countSessionAttendees(admissions: Admission[], sessionId: string): number {
  return countAttendees(admissions.filter((admission) => admission.sessionId === sessionId));
}

function countAttendees(admissions: Admission[]): number {
  return new Set(admissions.map(({ registrationId }) => registrationId)).size;
}

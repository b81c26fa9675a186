import { countCheckedIn, findAdmissionTime } from './admissions';
import type { RosterEntry } from './roster';
import { toSydneyInstant } from '../../../test/factories';
import { createRoster, createRosterEntry } from '../../../test/rosterFactories';

function createAdmission({ registrationId }: RosterEntry, sessionId: string | null = null) {
  return { registrationId, sessionId, occurredAt: toSydneyInstant('09:00') };
}

describe('findAdmissionTime', () => {
  test('returns the earlier of this phone’s scan and another kiosk’s', () => {
    const entry = createRosterEntry({ checkedInAt: toSydneyInstant('09:02') });

    expect(findAdmissionTime(entry, [createAdmission(entry)], null)).toBe(toSydneyInstant('09:00'));
  });

  test('treats a scan at a room door as a check-in to the event', () => {
    const entry = createRosterEntry();

    expect(findAdmissionTime(entry, [createAdmission(entry, 'session-1')], null)).toBe(
      toSydneyInstant('09:00'),
    );
  });

  test('at a room door, ignores scans at other doors', () => {
    const entry = createRosterEntry();
    const admissions = [createAdmission(entry), createAdmission(entry, 'session-1')];

    expect(findAdmissionTime(entry, admissions, 'session-2')).toBeUndefined();
  });
});

test('countCheckedIn counts each attendee once', () => {
  const checkedIn = createRosterEntry({ status: 'checkedIn' });
  const scannedTwice = createRosterEntry();
  const admissions = [
    createAdmission(checkedIn),
    createAdmission(scannedTwice),
    createAdmission(scannedTwice, 'session-1'),
  ];

  expect(countCheckedIn(createRoster(checkedIn, scannedTwice, createRosterEntry()), admissions)).toBe(2);
});

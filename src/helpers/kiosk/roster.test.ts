import { applyRosterUpdates, EMPTY_ROSTER, filterChangedEntries, getUpdatedSince } from './roster';
import { createRoster, createRosterEntry } from '../../../test/rosterFactories';

describe('applyRosterUpdates', () => {
  test('removes the previous badge of a reactivated registration', () => {
    const entry = createRosterEntry({ badgeTokenHash: 'previous' });

    const roster = applyRosterUpdates(createRoster(entry), [
      { entries: [{ ...entry, badgeTokenHash: 'current' }] },
    ]);

    expect([...roster.entriesByTokenHash.keys()]).toEqual(['current']);
  });

  test('counts a checked-in entry once when it changes again', () => {
    const entry = createRosterEntry({ status: 'checkedIn' });

    const roster = applyRosterUpdates(createRoster(entry), [
      { entries: [{ ...entry, company: 'Hunter Dental' }] },
    ]);

    expect(roster.checkedInEntryCount).toBe(1);
  });
});

describe('getUpdatedSince', () => {
  test('is five minutes before the latest change on the server’s clock', () => {
    const roster = createRoster(
      createRosterEntry({ updatedAt: '2027-03-17T22:10:00.123456Z' }),
      createRosterEntry({ updatedAt: '2027-03-17T21:00:00Z' }),
    );

    expect(getUpdatedSince(roster)).toBe('2027-03-17T22:05:00.123Z');
  });

  test('is null before the first entry', () => {
    expect(getUpdatedSince(EMPTY_ROSTER)).toBeNull();
  });
});

test('filterChangedEntries omits only the entries that are stored unchanged', () => {
  const [unchanged, renamed, added] = [createRosterEntry(), createRosterEntry(), createRosterEntry()];
  const roster = createRoster({ ...unchanged }, { ...renamed, name: 'Previous Name' });

  expect(filterChangedEntries(roster, [unchanged, renamed, added])).toEqual([renamed, added]);
});

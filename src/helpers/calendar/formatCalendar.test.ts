import fc from 'fast-check';

import type { Session } from '@/types/api';

import { createItemEntry, createSessionEntry } from './calendarEntries';
import { formatCalendar } from './formatCalendar';
import { createEvent, createScheduleItem, createSession, createTimeRange } from '../../../test/factories';

/** Returns the values of each property called `name`, unfolded but still escaped. */
function listValues(calendar: string, name: string) {
  const lines = calendar.replace(/\r\n[ \t]/g, '').split(/[\r\n]+/);
  return lines.filter((line) => line.startsWith(`${name}:`)).map((line) => line.slice(name.length + 1));
}

function formatSession(overrides: Partial<Session>, event = createEvent()) {
  return formatCalendar(event, [createSessionEntry(createSession(overrides))]);
}

test("times are in UTC, whatever the phone's zone", () => {
  const calendar = formatSession(createTimeRange('10:00', '11:30'));

  expect(listValues(calendar, 'DTSTART')).toEqual(['20270317T230000Z']);
  expect(listValues(calendar, 'DTEND')).toEqual(['20270318T003000Z']);
});

test('a session keeps its UID after a move, and in My Schedule', () => {
  const session = createSession();
  const movedItem = {
    ...createScheduleItem({ ...session, ...createTimeRange('14:00', '15:00') }),
    id: 'star',
  };

  const calendar = formatCalendar(createEvent(), [createSessionEntry(session), createItemEntry(movedItem)]);

  expect(listValues(calendar, 'UID')).toEqual([`${session.id}@cuspid`, `${session.id}@cuspid`]);
});

test("the sequence is the event's revision", () => {
  expect(listValues(formatSession({}, createEvent({ revision: 7 })), 'SEQUENCE')).toEqual(['7']);
});

test('a cancelled session says so in its status and title', () => {
  const calendar = formatSession({ title: 'Composites', status: 'cancelled' });

  expect(listValues(calendar, 'STATUS')).toEqual(['CANCELLED']);
  expect(listValues(calendar, 'SUMMARY')).toEqual(['Cancelled: Composites']);
});

test('the location names the room and the venue', () => {
  expect(listValues(formatSession({ room: 'Theatre A' }), 'LOCATION')).toEqual(['Theatre A\\, ICC Sydney']);
});

test('separators and each kind of line break are escaped', () => {
  const calendar = formatSession({ title: 'a,b;c\\d\ne\r\nf\rg' });

  expect(listValues(calendar, 'SUMMARY')).toEqual([String.raw`a\,b\;c\\d\ne\nf\ng`]);
});

test('line folding preserves any printable text', () => {
  const titleArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(titleArbitrary, (title) => {
      const [summary] = listValues(formatSession({ title }), 'SUMMARY');
      expect(summary?.replace(/\\([\\;,])/g, '$1')).toBe(title);
    }),
    { seed: 1 },
  );
});

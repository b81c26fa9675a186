import { createSlotRun, findRunError, listRunPeriods } from './slotRun';
import { createEvent, createTimeRange, toSydneyInstant } from '../../../test/factories';

/** Daylight saving starts on 4 October 2026 at 2:00 am and ends on 4 April 2027 at 3:00 am. */
const SYDNEY = {
  utcOffsets: [{ startsAt: '2026-04-04T16:00:00Z', offsetMinutes: 600 }, ...createEvent().utcOffsets],
};
const NOW = new Date(toSydneyInstant('09:00'));

test.each([
  ['2026-10-03', '2026-10-02T23:00:00.000Z', '2026-10-03T07:00:00.000Z'],
  ['2026-10-04', '2026-10-03T22:00:00.000Z', '2026-10-04T06:00:00.000Z'],
  ['2027-04-03', '2027-04-02T22:00:00.000Z', '2027-04-03T06:00:00.000Z'],
  ['2027-04-04', '2027-04-03T23:00:00.000Z', '2027-04-04T07:00:00.000Z'],
])('9:00 am to 5:00 pm on %s, beside a daylight saving change, is %s to %s', (date, startsAt, endsAt) => {
  const run = createSlotRun(SYDNEY, { date, startMinute: 9 * 60, endMinute: 17 * 60, lengthMinutes: 30 });

  expect(run).toEqual({ startsAt, endsAt, lengthMinutes: 30 });
});

test.each([
  ['2026-10-04', 2],
  ['2027-04-04', 4],
])('1:00 to 4:00 am on %s, across the change, has %d one-hour slots', (date, expectedCount) => {
  const run = createSlotRun(SYDNEY, { date, startMinute: 60, endMinute: 4 * 60, lengthMinutes: 60 });

  expect(listRunPeriods(run, new Date(0))).toHaveLength(expectedCount);
});

test('a remainder shorter than one slot is omitted', () => {
  const periods = listRunPeriods({ ...createTimeRange('10:00', '12:00'), lengthMinutes: 45 }, NOW);

  expect(periods).toEqual([createTimeRange('10:00', '10:45'), createTimeRange('10:45', '11:30')]);
});

test('slots that have started are omitted', () => {
  const periods = listRunPeriods({ ...createTimeRange('08:00', '10:00'), lengthMinutes: 30 }, NOW);

  expect(periods).toEqual([createTimeRange('09:30', '10:00')]);
});

test.each([
  ['11:00', '10:00', 'Choose an end time after the start time'],
  ['10:00', '10:30', 'Leave time for at least one meeting'],
  ['07:00', '10:00', 'Choose a time that has not passed'],
  ['10:00', '11:00', undefined],
])('one-hour slots from %s to %s give the error %p', (startTime, endTime, expectedMessage) => {
  const run = { ...createTimeRange(startTime, endTime), lengthMinutes: 60 };

  expect(findRunError(run, NOW)).toBe(expectedMessage);
});

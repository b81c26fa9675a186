import { formatDayAndTime, formatEventDates, formatTimeRange, formatZoneLabel } from './formatTime';
import { createEvent, createTimeRange, toSydneyInstant } from '../../../test/factories';

const event = createEvent();
const now = new Date(toSydneyInstant('09:00'));

test.each([
  ['2027-04-02T22:00:00Z', 'Sat 3 April, 9:00 am'],
  ['2027-04-03T23:00:00Z', 'Sun 4 April, 9:00 am'],
])('formatDayAndTime applies the daylight saving offset at %s', (instant, expected) => {
  expect(formatDayAndTime(event, instant)).toBe(expected);
});

test.each([
  ['10:00', '11:00', '10:00 – 11:00 am'],
  ['11:30', '13:00', '11:30 am – 1:00 pm'],
])('formatTimeRange formats %s to %s', (startTime, endTime, expected) => {
  expect(formatTimeRange(event, createTimeRange(startTime, endTime))).toBe(expected);
});

test.each([
  ['2027-03-18', '2027-03-18', '18 March'],
  ['2027-03-31', '2027-04-01', '31 March – 1 April'],
  ['2028-03-16', '2028-03-18', '16 – 18 March 2028'],
])('formatEventDates formats %s to %s', (startDate, endDate, expected) => {
  expect(formatEventDates(createEvent({ startDate, endDate }), now)).toBe(expected);
});

test('formatZoneLabel returns null when the phone has the offset of the event', () => {
  const sameZoneEvent = createEvent({
    utcOffsets: [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes: 480 }],
  });

  expect(formatZoneLabel(sameZoneEvent, now)).toBeNull();
});

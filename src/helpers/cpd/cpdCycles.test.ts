import { getCycle, groupByCycle } from './cpdCycles';
import { createCpdRecord, createEvent } from '../../../test/factories';

test.each([
  ['2025-11-30', '2022-12-01', '2025-11-30'],
  ['2025-12-01', '2025-12-01', '2028-11-30'],
  ['2027-12-01', '2025-12-01', '2028-11-30'],
  ['2028-11-30', '2025-12-01', '2028-11-30'],
  ['2028-12-01', '2028-12-01', '2031-11-30'],
])('%s is in the cycle from %s to %s', (date, startDate, endDate) => {
  expect(getCycle(date)).toEqual({ startDate, endDate });
});

test("a cycle starts at midnight in the event's zone, whatever the date in UTC or on the phone", () => {
  const event = createEvent({ utcOffsets: [{ startsAt: '2028-09-30T16:00:00Z', offsetMinutes: 660 }] });
  const novemberRecord = createCpdRecord({ startsAt: '2028-11-30T12:59:00Z' }, { event });
  const decemberRecord = createCpdRecord({ startsAt: '2028-11-30T13:00:00Z' }, { event });

  const groups = groupByCycle([novemberRecord, decemberRecord]);

  expect(groups).toMatchObject([
    { cycle: { startDate: '2028-12-01' }, records: [decemberRecord] },
    { cycle: { startDate: '2025-12-01' }, records: [novemberRecord] },
  ]);
});

import * as fc from 'fast-check';

import { findClashingItemIds, findOverlappingItems } from './clashes';
import { createScheduleItem, createTimeRange, toSydneyInstant } from '../../../test/factories';

test('adjacent items do not clash', () => {
  const items = [
    createScheduleItem(createTimeRange('10:00', '11:00')),
    createScheduleItem(createTimeRange('11:00', '12:00')),
  ];

  expect(findClashingItemIds(items).size).toBe(0);
});

test('items clash across midnight', () => {
  const items = [
    createScheduleItem({
      startsAt: toSydneyInstant('22:00', '2027-03-19'),
      endsAt: toSydneyInstant('01:00', '2027-03-20'),
    }),
    createScheduleItem(createTimeRange('00:30', '01:30', '2027-03-20')),
  ];

  expect(findClashingItemIds(items).size).toBe(2);
});

test('a cancelled item clashes with nothing', () => {
  expect(findClashingItemIds([createScheduleItem(), createScheduleItem({ status: 'cancelled' })]).size).toBe(
    0,
  );
});

test('findClashingItemIds agrees with a comparison of every pair', () => {
  const itemArbitrary = fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 10 })).map(([start, duration]) =>
    createScheduleItem({
      startsAt: new Date(start).toISOString(),
      endsAt: new Date(start + duration).toISOString(),
    }),
  );

  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const expectedIds = items
        .filter((item) => findOverlappingItems(items, item).length > 1)
        .map(({ id }) => id);

      expect(findClashingItemIds(items)).toEqual(new Set(expectedIds));
    }),
    { seed: 1, numRuns: 300 },
  );
});

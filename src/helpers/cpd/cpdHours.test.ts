import { listCategoryTotals, sumPlannedHours } from './cpdHours';
import {
  createCpdRecord,
  createScheduleItem,
  createSession,
  createTimeRange,
  toSydneyInstant,
} from '../../../test/factories';

const NOW = new Date(toSydneyInstant('09:00'));

describe('listCategoryTotals', () => {
  test('sums the hours of each category that has any', () => {
    const records = [
      createCpdRecord({ cpdHours: 1, cpdCategory: 'nonScientific' }),
      createCpdRecord({ cpdHours: 0.25, cpdCategory: 'scientific' }),
      createCpdRecord({ cpdHours: 1.5, cpdCategory: 'scientific' }),
    ];

    expect(listCategoryTotals(records)).toEqual([
      { category: 'scientific', hours: 1.75 },
      { category: 'nonScientific', hours: 1 },
    ]);
  });

  test('counts hours without a category as uncategorised', () => {
    const records = [createCpdRecord({ cpdHours: 2, cpdCategory: null })];

    expect(listCategoryTotals(records)).toEqual([{ category: 'uncategorised', hours: 2 }]);
  });
});

describe('sumPlannedHours', () => {
  test('sums only the starred sessions', () => {
    const starredSessions = [createSession({ cpdHours: 1 }), createSession({ cpdHours: 2.5 })];
    const items = starredSessions.map(createScheduleItem);

    expect(sumPlannedHours([...starredSessions, createSession()], items, [], NOW)).toBe(3.5);
  });

  test.each([
    ['is cancelled', createSession({ status: 'cancelled' })],
    ['has ended', createSession(createTimeRange('08:00', '09:00'))],
  ])('omits a session that %s', (_description, session) => {
    expect(sumPlannedHours([session], [createScheduleItem(session)], [], NOW)).toBe(0);
  });

  test('omits a session whose hours are already earned', () => {
    const session = createSession();
    const attendance = [createCpdRecord({ sessionId: session.id })];

    expect(sumPlannedHours([session], [createScheduleItem(session)], attendance, NOW)).toBe(0);
  });
});

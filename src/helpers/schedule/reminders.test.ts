import { listExpectedReminders } from './reminders';
import { createEvent, createScheduleItem, createTimeRange, toSydneyInstant } from '../../../test/factories';

const event = createEvent();
const now = new Date(toSydneyInstant('09:00'));

function listReminders(...sessions: Parameters<typeof createScheduleItem>[0][]) {
  const items = sessions.map((session) => createScheduleItem({ eventId: event.id, ...session }));
  return listExpectedReminders(items, [event], 10, now);
}

test('a reminder names the start time and the room', () => {
  expect(listReminders({})).toMatchObject([{ body: 'Starts at 10:00 am Sydney time · Theatre A' }]);
});

test('an item whose reminder time has passed gets no reminder', () => {
  expect(listReminders(createTimeRange('09:05', '10:00'))).toEqual([]);
});

test('a cancelled item gets no reminder', () => {
  expect(listReminders({ status: 'cancelled' })).toEqual([]);
});

test('of 70 unordered items, the earliest 60 get reminders', () => {
  // 37 is coprime with 70, so this visits each hour once, out of order.
  const hours = Array.from({ length: 70 }, (_, index) => ((index * 37) % 70) + 1);
  const sessions = hours.map((hour) => ({
    title: String(hour),
    startsAt: new Date(now.getTime() + hour * 3_600_000).toISOString(),
  }));

  const titles = listReminders(...sessions).map(({ title }) => title);

  expect(titles).toEqual(Array.from({ length: 60 }, (_, index) => String(index + 1)));
});

import { findNextSessionInRoom, getSessionPrompt, listDoorSessions } from './doorSessions';
import { createEvent, createSession, createTimeRange, toSydneyInstant } from '../../../test/factories';

const event = createEvent();
const session = createSession(createTimeRange('10:00', '11:00'));

function toDate(time: string, date?: string) {
  return new Date(toSydneyInstant(time, date));
}

describe('getSessionPrompt', () => {
  test.each([
    ['10:44', undefined],
    ['10:45', 'ending'],
    ['11:00', 'ended'],
  ])('at %s, the reason for a session that ends at 11:00 is %s', (time, expectedReason) => {
    expect(getSessionPrompt(event, session, toDate(time))?.reason).toBe(expectedReason);
  });

  test('has a new key on the next day', () => {
    const firstPrompt = getSessionPrompt(event, session, toDate('10:50'));

    const nextDayPrompt = getSessionPrompt(event, session, toDate('08:00', '2027-03-19'));

    expect(nextDayPrompt?.key).not.toBe(firstPrompt?.key);
  });
});

test('listDoorSessions omits cancelled sessions and lists ended ones last', () => {
  const endedSession = createSession(createTimeRange('08:00', '09:00'));
  const sessions = [endedSession, createSession({ status: 'cancelled' }), session];

  expect(listDoorSessions(sessions, toDate('09:30'))).toEqual([session, endedSession]);
});

test('findNextSessionInRoom skips sessions in other rooms', () => {
  const otherRoomSession = createSession({ room: 'Theatre B', ...createTimeRange('11:00', '12:00') });
  const nextSession = createSession(createTimeRange('11:30', '12:30'));

  expect(
    findNextSessionInRoom(event, [session, otherRoomSession, nextSession], session, toDate('10:45')),
  ).toBe(nextSession);
});

test('findNextSessionInRoom does not suggest a session on the next day', () => {
  const nextDaySession = createSession(createTimeRange('09:00', '10:00', '2027-03-19'));

  expect(findNextSessionInRoom(event, [session, nextDaySession], session, toDate('10:45'))).toBeUndefined();
});

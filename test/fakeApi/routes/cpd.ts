import type { Attendance } from '@/helpers/cpd/cpdRecords';
import { sortByStartTime } from '@/helpers/time/timeRange';
import type { Registration, Session } from '@/types/api';

import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addCpdRoutes(router: FakeRouter, data: FakeData) {
  const rows: { registration: Registration; sessionId: string }[] = [];

  /** Adds a session that `data.user`, who must be registered for its event, has attended. */
  function addAttendedSession(overrides?: Partial<Session>) {
    const session = data.addSession(overrides);
    rows.push({ registration: data.requireRegistration(data.user, session.eventId), sessionId: session.id });
    return session;
  }

  function toAttendance(session: Session, registration: Registration): Attendance {
    const { id, eventId, title, startsAt, speakerIds, status, cpdHours, cpdCategory } = session;
    return {
      registrationId: registration.id,
      eventId,
      sessionId: id,
      title,
      startsAt,
      speakerNames: data.speakers
        .filter((speaker) => speakerIds.includes(speaker.id))
        .map(({ name }) => name),
      cpdHours: status === 'cancelled' ? 0 : cpdHours,
      cpdCategory,
      recordedAt: startsAt,
    };
  }

  router.addRoute('get', '/attendance', ({ user }) =>
    sortByStartTime(data.sessions).flatMap((session) =>
      rows
        .filter(({ registration, sessionId }) => registration.userId === user.id && sessionId === session.id)
        .map(({ registration }) => toAttendance(session, registration)),
    ),
  );

  return { addAttendedSession };
}

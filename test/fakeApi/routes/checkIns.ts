import { formatFullName } from '@/helpers/text/names';
import type { Registration, Schemas, User } from '@/types/api';

import { addRosterRoutes, requireKioskStaff } from './roster';
import { appendRow, type FakeData } from '../FakeData';
import { type FakeRouter, HttpError, requireFound } from '../FakeRouter';

export const VENUE_CODE = 'SYD10K2M';

export function addCheckInRoutes(router: FakeRouter, data: FakeData) {
  const doorScans: { registrationId: string; sessionId: string; recordedAt: string }[] = [];

  function getScannedRegistration(
    user: User,
    eventId: string,
    { registrationId, badgeIdentifier }: Schemas['ScannedAttendee'],
  ) {
    requireKioskStaff(user, eventId);
    const registration = data.registrations.find(
      ({ id, badgeToken, badgeCode }) =>
        id === registrationId || badgeToken === badgeIdentifier || badgeCode === badgeIdentifier,
    );
    if (registration?.eventId === eventId && registration.status !== 'cancelled') return registration;
    throw new HttpError(404, { code: 'badge_not_found', message: 'Not registered for this event' });
  }

  addRosterRoutes(router, data);

  router.addRoute('post', '/checkins', ({ user, body }) => {
    if (body.method === 'kiosk')
      return storeCheckIn(getScannedRegistration(user, body.eventId, body), body.occurredAt!);
    if (body.method === 'venueCode' && body.code !== VENUE_CODE)
      throw new HttpError(422, {
        code: 'wrong_check_in_code',
        message: "That is not this event's check-in code.",
      });
    return storeCheckIn(data.requireRegistration(user, body.eventId), body.occurredAt!);
  });

  router.addRoute('post', '/attendance', ({ user, body: { sessionId, occurredAt, ...attendee } }) => {
    const session = requireFound(
      data.sessions.find(({ id }) => id === sessionId),
      'session_not_found',
      'We could not find that session.',
    );
    const checkIn = storeCheckIn(getScannedRegistration(user, session.eventId, attendee), occurredAt!);
    const { registrationId } = checkIn;
    const storedScan = doorScans.find(
      (scan) => scan.registrationId === registrationId && scan.sessionId === sessionId,
    );
    const { recordedAt } =
      storedScan ?? appendRow(doorScans, { registrationId, sessionId, recordedAt: occurredAt! });
    return {
      ...checkIn,
      sessionId,
      cpdHours: session.cpdHours,
      recordedAt,
      isRepeat: storedScan !== undefined,
    };
  });

  return { doorScans };
}

/** The earliest check-in wins. */
function storeCheckIn(registration: Registration, occurredAt: string): Schemas['CheckIn'] {
  const { id, eventId, company, jobRole, checkedInAt: storedTime } = registration;
  const checkedInAt = storedTime && storedTime < occurredAt ? storedTime : occurredAt;
  Object.assign(registration, { status: 'checkedIn', checkedInAt });
  const name = formatFullName(registration);
  return { registrationId: id, eventId, name, company, jobRole, checkedInAt, isRepeat: storedTime !== null };
}

import { isDeepStrictEqual } from 'node:util';

import type { RosterEntry } from '@/helpers/kiosk/roster';
import { addDays, getLocalDate } from '@/helpers/time/eventTime';
import type { Registration, User } from '@/types/api';

import { toRosterEntry } from '../../rosterFactories';
import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError } from '../FakeRouter';

export function requireKioskStaff({ roles }: User, eventId: string) {
  if (roles.some((role) => role.eventId === eventId && role.role === 'kioskStaff')) return;
  throw new HttpError(403, {
    code: 'kiosk_role_required',
    message: "Only this event's check-in staff can do that.",
  });
}

export function addRosterRoutes(router: FakeRouter, data: FakeData) {
  const entriesById = new Map<string, RosterEntry>();

  /** Tests change registrations directly, so a change gets its `updatedAt` when a request first sees it. */
  function getCurrentEntry(registration: Registration) {
    const storedEntry = entriesById.get(registration.id);
    if (storedEntry && isDeepStrictEqual(storedEntry, toRosterEntry(registration, storedEntry.updatedAt)))
      return storedEntry;
    const entry = toRosterEntry(registration);
    entriesById.set(registration.id, entry);
    return entry;
  }

  router.addRoute('get', '/events/{id}/roster', ({ user, params, query }) => {
    requireKioskStaff(user, params.id);
    const event = data.events.find(({ id }) => id === params.id)!;
    if (getLocalDate(event, new Date()) > addDays(event.endDate, 1))
      throw new HttpError(403, { code: 'roster_expired', message: 'This event has ended.' });
    return data.registrations
      .filter(({ eventId }) => eventId === event.id)
      .map(getCurrentEntry)
      .filter(({ updatedAt }) => updatedAt >= (query.updatedSince ?? ''));
  });
}

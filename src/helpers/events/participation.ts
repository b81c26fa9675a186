import type { Event, Registration, StaffRole } from '@/types/api';

import { getEventPhase } from './eventDates';
import { findActiveRegistration } from '../registration/findActiveRegistration';

/** Returns the event that the user attends or works at today. */
export function findTodaysEvent(
  events: Event[],
  registrations: Registration[],
  roles: StaffRole[],
  now: Date,
): Event | undefined {
  return events
    .filter((event) => getEventPhase(event, now) === 'inProgress')
    .find(
      ({ id }) => findActiveRegistration(registrations, id) || roles.some(({ eventId }) => eventId === id),
    );
}

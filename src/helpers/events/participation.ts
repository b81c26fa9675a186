import type { Event, Registration, StaffRole } from '@/types/api';

import { getEventPhase } from './eventDates';
import { findActiveRegistration } from '../registration/findActiveRegistration';

type ParticipationStatus = Registration['status'] | StaffRole['role'] | 'none';

/** An active registration takes precedence over a staff role, and a staff role over a cancelled registration. */
export function getParticipationStatus(
  eventId: string,
  registrations: Registration[],
  roles: StaffRole[],
): ParticipationStatus {
  return (
    findActiveRegistration(registrations, eventId)?.status ??
    roles.find((role) => role.eventId === eventId)?.role ??
    registrations.find((registration) => registration.eventId === eventId)?.status ??
    'none'
  );
}

export function isParticipating(status: ParticipationStatus): boolean {
  return status !== 'none' && status !== 'cancelled';
}

/** Returns the events that the user attends or works at, except those that have ended. */
export function listOwnEvents(
  events: Event[],
  registrations: Registration[],
  roles: StaffRole[],
  now: Date,
): Event[] {
  return events
    .filter((event) => getEventPhase(event, now) !== 'ended')
    .filter(({ id }) => isParticipating(getParticipationStatus(id, registrations, roles)));
}

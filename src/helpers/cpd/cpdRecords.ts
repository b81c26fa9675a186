import type { Event, Registration, Schemas } from '@/types/api';

import { getLocalDate } from '../time/eventTime';

export type Attendance = Schemas['Attendance'];

export const CPD_CATEGORIES = ['scientific', 'nonScientific', 'uncategorised'] as const;
export type CpdCategory = (typeof CPD_CATEGORIES)[number];

export interface CpdRecord extends Attendance {
  event: Event;
  registration: Registration;
  /** The date on which the session starts, in the event's zone. */
  date: string;
  category: CpdCategory;
}

/** The records of one event. */
export interface EventRecords {
  event: Event;
  registration: Registration;
  records: CpdRecord[];
}

/** Keeps the order of `attendance`, which the server sorts by start time. */
export function createCpdRecords(
  attendance: Attendance[],
  events: Event[],
  registrations: Registration[],
): CpdRecord[] {
  return attendance.flatMap((row) => {
    const event = events.find(({ id }) => id === row.eventId);
    const registration = registrations.find(({ id }) => id === row.registrationId);
    if (!event || !registration) return [];
    const date = getLocalDate(event, row.startsAt);
    return { ...row, event, registration, date, category: row.cpdCategory ?? 'uncategorised' };
  });
}

/** Returns the events in the order of their first records. */
export function groupByEvent(records: CpdRecord[]): EventRecords[] {
  const groupsByEventId = new Map<string, EventRecords>();
  for (const record of records) {
    const { event, registration } = record;
    const group = groupsByEventId.get(event.id) ?? { event, registration, records: [] };
    group.records.push(record);
    groupsByEventId.set(event.id, group);
  }
  return [...groupsByEventId.values()];
}

import { randomUUID } from 'node:crypto';

import { type Attendance, createCpdRecords } from '@/helpers/cpd/cpdRecords';

import { createEvent, createRegistration, toSydneyInstant } from './factories';

export function createCpdRecord(
  overrides: Partial<Attendance> = {},
  { event = createEvent(), registration = createRegistration() } = {},
) {
  const attendance: Attendance = {
    registrationId: registration.id,
    eventId: event.id,
    sessionId: randomUUID(),
    title: 'Predictable posterior composites',
    startsAt: toSydneyInstant('10:00'),
    speakerNames: [],
    cpdHours: 1,
    cpdCategory: 'scientific',
    recordedAt: toSydneyInstant('09:58'),
    ...overrides,
  };
  return createCpdRecords([attendance], [event], [registration])[0]!;
}

import { randomBytes, randomUUID } from 'node:crypto';

import { type Attendance, createCpdRecords } from '@/helpers/cpd/cpdRecords';
import { createProvisionalItem } from '@/helpers/schedule/scheduleItems';
import type {
  Event,
  Exhibitor,
  Registration,
  ScheduleItem,
  Session,
  Speaker,
  Sponsor,
  User,
} from '@/types/api';

/** Returns the instant of a wall-clock `time` in Sydney, by default on the event's first day. */
export function toSydneyInstant(time: string, date = '2027-03-18') {
  return new Date(`${date}T${time}:00+11:00`).toISOString();
}

export function createTimeRange(startTime: string, endTime: string, date?: string) {
  return { startsAt: toSydneyInstant(startTime, date), endsAt: toSydneyInstant(endTime, date) };
}

export function createEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    slug: 'sydney',
    city: 'Sydney',
    name: 'Sydney Dental Expo',
    venueName: 'ICC Sydney',
    startDate: '2027-03-18',
    endDate: '2027-03-20',
    timezone: 'Australia/Sydney',
    utcOffsets: [
      { startsAt: '2026-10-03T16:00:00Z', offsetMinutes: 660 },
      { startsAt: '2027-04-03T16:00:00Z', offsetMinutes: 600 },
    ],
    venueLat: -33.875,
    venueLng: 151.199,
    geofenceMeters: 300,
    votingOpensAt: toSydneyInstant('08:00'),
    votingClosesAt: toSydneyInstant('14:00', '2027-03-20'),
    winningExhibitorIds: null,
    cpdProvider: 'Cuspid Events',
    revision: 1,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    title: 'Predictable posterior composites',
    description: 'Isolation, matrix choice and layering.',
    stream: 'CPD',
    ...createTimeRange('10:00', '11:00'),
    room: 'Theatre A',
    cpdHours: 1,
    cpdCategory: 'scientific',
    speakerIds: [],
    capacity: null,
    status: 'scheduled',
    previousStartsAt: null,
    previousRoom: null,
    ...overrides,
  };
}

export function createScheduleItem(sessionOverrides: Partial<Session> = {}): ScheduleItem {
  return createProvisionalItem(createSession(sessionOverrides), randomUUID(), new Date());
}

export function createSpeaker(overrides: Partial<Speaker> = {}): Speaker {
  return {
    id: randomUUID(),
    name: 'Dr Mei Tanaka',
    title: 'Prosthodontist',
    bio: 'Mei teaches restorative dentistry.',
    expertise: ['Composites'],
    photoUrl: null,
    ...overrides,
  };
}

export function createExhibitor(overrides: Partial<Exhibitor> = {}): Exhibitor {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    name: 'Acacia Imaging',
    description: 'Low-dose 2D and 3D imaging.',
    categories: ['Imaging'],
    boothNumber: 'A12',
    boothSize: 'small',
    products: ['Intraoral sensors'],
    logoUrl: null,
    status: 'active',
    ...overrides,
  };
}

export function createSponsor(overrides: Partial<Sponsor> = {}): Sponsor {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    name: 'Jarrah Finance',
    tier: 'silver',
    blurb: 'Proud to support the business stream.',
    logoUrl: null,
    exhibitorId: null,
    ...overrides,
  };
}

export function createUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  return { id, email: `${id}@example.com`, createdAt: new Date().toISOString(), roles: [], ...overrides };
}

export function createRegistration(overrides: Partial<Registration> = {}): Registration {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    userId: randomUUID(),
    firstName: 'Priya',
    lastName: 'Raman',
    jobRole: 'dentist',
    company: 'Swan River Dental',
    state: 'WA',
    mobile: '+61491570156',
    cpdNumber: null,
    badgeToken: `cuspid_${randomBytes(16).toString('hex')}`,
    badgeCode: randomBytes(4).toString('hex').toUpperCase(),
    status: 'registered',
    checkedInAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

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

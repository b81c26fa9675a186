import { randomUUID } from 'node:crypto';

import { findActiveRegistration } from '@/helpers/registration/findActiveRegistration';
import type {
  Event,
  Exhibitor,
  Registration,
  ScheduleItem,
  Session,
  Speaker,
  Sponsor,
  StaffRole,
  User,
} from '@/types/api';

import {
  createEvent,
  createExhibitor,
  createRegistration,
  createSession,
  createSpeaker,
  createSponsor,
  createUser,
} from '../factories';
import { HttpError, requireFound } from './FakeRouter';

/** The rows that several domains of the fake API share. Added rows belong to `event` and `user` by default. */
export class FakeData {
  events: Event[] = [];
  users: User[] = [];
  sessions: Session[] = [];
  speakers: Speaker[] = [];
  exhibitors: Exhibitor[] = [];
  sponsors: Sponsor[] = [];
  registrations: Registration[] = [];
  stars: { id: string; userId: string; sessionId: string }[] = [];
  meetingItems: ScheduleItem[] = [];
  readonly usersByToken = new Map<string, User>();

  readonly event = this.addEvent();
  readonly user = this.addUser({ email: 'priya@example.com' });

  addEvent(overrides?: Partial<Event>) {
    return appendRow(this.events, createEvent(overrides));
  }

  addUser(overrides?: Partial<User>) {
    return appendRow(this.users, createUser(overrides));
  }

  addSession(overrides?: Partial<Session>): Session {
    return appendRow(this.sessions, createSession({ eventId: this.event.id, ...overrides }));
  }

  addStarredSession(overrides?: Partial<Session>) {
    const session = this.addSession(overrides);
    this.stars.push({ id: randomUUID(), userId: this.user.id, sessionId: session.id });
    return session;
  }

  addSpeaker(overrides?: Partial<Speaker>) {
    return appendRow(this.speakers, createSpeaker(overrides));
  }

  addExhibitor(overrides?: Partial<Exhibitor>): Exhibitor {
    return appendRow(this.exhibitors, createExhibitor({ eventId: this.event.id, ...overrides }));
  }

  addSponsor(overrides?: Partial<Sponsor>): Sponsor {
    return appendRow(this.sponsors, createSponsor({ eventId: this.event.id, ...overrides }));
  }

  addRegistration(overrides?: Partial<Registration>): Registration {
    return appendRow(
      this.registrations,
      createRegistration({ eventId: this.event.id, userId: this.user.id, ...overrides }),
    );
  }

  grantKioskRole(eventId = this.event.id) {
    this.user.roles.push({ eventId, role: 'kioskStaff', exhibitorId: null });
  }

  grantExhibitorRole(exhibitorId: string): StaffRole {
    return appendRow(this.user.roles, { eventId: this.event.id, role: 'exhibitorStaff', exhibitorId });
  }

  createToken(user: User) {
    const token = randomUUID();
    this.usersByToken.set(token, user);
    return token;
  }

  listRegistrations(user: User) {
    return this.registrations.filter(({ userId }) => userId === user.id);
  }

  requireExhibitor(exhibitorId: string) {
    const exhibitor = this.exhibitors.find(({ id }) => id === exhibitorId);
    return requireFound(exhibitor, 'exhibitor_not_found', 'This exhibitor is no longer at the event.');
  }

  requireRegistration(user: User, eventId: string) {
    const registration = findActiveRegistration(this.listRegistrations(user), eventId);
    if (registration) return registration;
    throw new HttpError(403, { code: 'registration_required', message: 'Register for this event first.' });
  }
}

export function appendRow<Row>(rows: Row[], row: Row) {
  rows.push(row);
  return row;
}

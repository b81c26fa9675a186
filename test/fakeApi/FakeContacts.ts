import { randomUUID } from 'node:crypto';

import { formatFullName } from '@/helpers/text/names';
import type { Registration, Schemas, User } from '@/types/api';
import type { Connection, Lead } from '@/types/contacts';

import { appendRow, type FakeData } from './FakeData';

type LeadRow = Lead & { registrationId: string };

/** The connections and leads of the fake API. A lead note with `isOwn` belongs to `data.user`. */
export class FakeContacts {
  connections: Connection[] = [];
  leads: LeadRow[] = [];

  constructor(private readonly data: FakeData) {}

  /** Registers another user, whose email is their first name at example.com. */
  addAttendee(overrides?: Partial<Registration>) {
    const details = { firstName: 'Liam', lastName: 'Walsh', company: 'Bayside Smiles', ...overrides };
    const user = this.data.addUser({ email: `${details.firstName.toLowerCase()}@example.com` });
    return this.data.addRegistration({ userId: user.id, jobRole: 'hygienist', ...details });
  }

  addConnection(attendee: Registration, overrides?: Partial<Connection>): Connection {
    return appendRow(this.connections, {
      ...this.getPerson(attendee),
      id: randomUUID(),
      ownerUserId: this.data.user.id,
      eventId: attendee.eventId,
      otherRegistrationId: attendee.id,
      note: '',
      isNoteShared: false,
      leadId: null,
      createdAt: new Date().toISOString(),
      ...overrides,
    });
  }

  addLead(exhibitorId: string, attendee: Registration, overrides?: Partial<Lead>): LeadRow {
    const createdAt = overrides?.createdAt ?? new Date().toISOString();
    return appendRow(this.leads, {
      ...this.getPerson(attendee),
      id: randomUUID(),
      exhibitorId,
      registrationId: attendee.id,
      leadRating: null,
      sources: [{ kind: 'scan', occurredAt: createdAt }],
      notes: [],
      createdAt,
      ...overrides,
    });
  }

  /** Adds `source` to the attendee's lead, which is created if there is none. */
  recordLead(exhibitorId: string, attendee: Registration, source: Schemas['LeadSource']) {
    const lead =
      this.leads.find((row) => row.exhibitorId === exhibitorId && row.registrationId === attendee.id) ??
      this.addLead(exhibitorId, attendee, { sources: [], createdAt: source.occurredAt });
    if (!lead.sources.some(({ kind }) => kind === source.kind)) lead.sources.push(source);
    return lead;
  }

  saveLeadNote(leadId: string | null, author: User, note: string) {
    const lead = this.leads.find(({ id }) => id === leadId)!;
    lead.notes = lead.notes.filter(({ isOwn }) => !isOwn);
    const updatedAt = new Date().toISOString();
    if (note !== '')
      lead.notes.push({ id: randomUUID(), note, authorLabel: author.email, isOwn: true, updatedAt });
  }

  private getPerson(attendee: Registration) {
    const { email } = this.data.users.find(({ id }) => id === attendee.userId)!;
    return { name: formatFullName(attendee), company: attendee.company, jobRole: attendee.jobRole, email };
  }
}

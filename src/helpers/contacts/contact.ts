import type { CachedConnection, Connection, Lead, LeadRating, Person } from '@/types/contacts';

import type { QueuedChange, ScanChange } from './contactChange';

/** A row of Connections or Leads: a stored connection, a stored lead, or a scan that is not resolved yet. */
export interface Contact {
  /** The id of the connection or lead, or the badge hash of an unresolved scan. */
  id: string;
  /** The other ids by which a route or a queued change can refer to this contact. */
  aliasIds: string[];
  /** Null until the server has resolved the badge. */
  person: Person | null;
  unresolvedScan: ScanChange | null;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The user's own note. */
  note: string;
  isNoteShared: boolean;
  leadId: string | null;
  leadRating: LeadRating | null;
  sources: Lead['sources'];
  teammateNotes: Lead['notes'];
  isPending: boolean;
  rejection: QueuedChange['rejection'];
}

const EMPTY_FIELDS = {
  aliasIds: [],
  person: null,
  unresolvedScan: null,
  note: '',
  leadId: null,
  leadRating: null,
  sources: [],
  teammateNotes: [],
  isPending: false,
  rejection: undefined,
} satisfies Partial<Contact>;

export function createScanContact(scan: ScanChange): Contact {
  return {
    ...EMPTY_FIELDS,
    id: scan.contactId,
    unresolvedScan: scan,
    createdAt: Date.parse(scan.occurredAt),
    isNoteShared: !scan.isNotePrivate,
    sources: [{ kind: 'scan', occurredAt: scan.occurredAt }],
  };
}

export function createConnectionContact(connection: CachedConnection, lead: Lead | undefined): Contact {
  const { id, badgeHashes, createdAt, isNoteShared, leadId } = connection;
  return {
    ...EMPTY_FIELDS,
    id,
    aliasIds: leadId ? [leadId, ...badgeHashes] : badgeHashes,
    person: connection,
    createdAt: Date.parse(createdAt),
    note: getConnectionNote(connection, lead),
    isNoteShared,
    leadId,
    leadRating: lead?.leadRating ?? null,
    sources: [{ kind: 'scan', occurredAt: createdAt }],
  };
}

export function createLeadContact(lead: Lead, connection: CachedConnection | undefined): Contact {
  return {
    ...EMPTY_FIELDS,
    id: lead.id,
    aliasIds: connection ? [connection.id, ...connection.badgeHashes] : [],
    person: lead,
    createdAt: Date.parse(lead.createdAt),
    note: getOwnNote(lead),
    isNoteShared: true,
    leadId: lead.id,
    leadRating: lead.leadRating,
    sources: lead.sources,
    teammateNotes: lead.notes.filter(({ isOwn }) => !isOwn),
  };
}

/** A badge hash finds its contact both before and after the server resolves the scan. */
export function findContact(contacts: Contact[], contactId: string): Contact | undefined {
  return (
    contacts.find(({ id }) => id === contactId) ??
    contacts.find(({ aliasIds }) => aliasIds.includes(contactId))
  );
}

export function isSynced({ isPending, rejection }: Contact): boolean {
  return !isPending && !rejection;
}

export function countPendingScans(contacts: Contact[]): number {
  return contacts.filter(({ unresolvedScan, rejection }) => unresolvedScan && !rejection).length;
}

/** Returns true when the contact is a lead, or becomes one when its scan is sent. */
export function isLead({ leadId, unresolvedScan }: Contact): boolean {
  return Boolean(leadId ?? unresolvedScan?.exhibitorId);
}

export function isUnknownBadge({ rejection }: Contact): boolean {
  return rejection?.code === 'badge_not_found';
}

/** Returns the note that an edit of `connection` replaces, which may have been written on `lead` before the scan. */
export function getConnectionNote({ note, isNoteShared }: Connection, lead: Lead | undefined): string {
  return note === '' && isNoteShared && lead ? getOwnNote(lead) : note;
}

function getOwnNote(lead: Lead): string {
  return lead.notes.find(({ isOwn }) => isOwn)?.note ?? '';
}

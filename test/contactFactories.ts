import type { ScanChange } from '@/helpers/contacts/contactChange';
import type { CachedConnection, Lead, Person } from '@/types/contacts';

import { toSydneyInstant } from './factories';

// By default the three factories describe one person: the scan of `badge-hash` resolves to `connection`, whose lead is `lead`.

const PERSON: Person = {
  name: 'Liam Walsh',
  company: 'Bayside Smiles',
  jobRole: 'hygienist',
  email: 'liam@example.com',
};
const SCAN_TIME = toSydneyInstant('09:40');

export const CHANGE_SCOPE = { eventId: 'event', exhibitorId: 'exhibitor' };

export function createScanChange(overrides: Partial<ScanChange> = {}): ScanChange {
  return {
    ...CHANGE_SCOPE,
    kind: 'scan',
    contactId: 'badge-hash',
    badge: { kind: 'token', value: 'cuspid_token' },
    occurredAt: SCAN_TIME,
    isNotePrivate: false,
    ...overrides,
  };
}

export function createConnection(overrides: Partial<CachedConnection> = {}): CachedConnection {
  return {
    ...PERSON,
    id: 'connection',
    ownerUserId: 'user',
    eventId: CHANGE_SCOPE.eventId,
    otherRegistrationId: 'registration',
    note: '',
    isNoteShared: true,
    leadId: 'lead',
    createdAt: SCAN_TIME,
    badgeHashes: ['badge-hash'],
    ...overrides,
  };
}

export function createLead(overrides: Partial<Lead> = {}): Lead {
  return {
    ...PERSON,
    id: 'lead',
    exhibitorId: CHANGE_SCOPE.exhibitorId,
    leadRating: null,
    sources: [{ kind: 'scan', occurredAt: SCAN_TIME }],
    notes: [],
    createdAt: SCAN_TIME,
    ...overrides,
  };
}

export function createLeadNote(overrides: Partial<Lead['notes'][number]> = {}): Lead['notes'][number] {
  return {
    id: 'note',
    note: 'Loupes',
    authorLabel: 'Sam Ito',
    isOwn: false,
    updatedAt: SCAN_TIME,
    ...overrides,
  };
}

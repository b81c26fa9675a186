import type { CachedConnection, Lead, LeadRating } from '@/types/contacts';

import { applyChanges } from '../contacts/applyChanges';
import { type Contact, createLeadContact } from '../contacts/contact';
import type { ContactChange, QueuedChange } from '../contacts/contactChange';
import { getLocalDate, type TimeZone } from '../time/eventTime';
import { toInstant } from '../time/toInstant';

export const LEAD_RATINGS = ['hot', 'warm', 'cold'] as const satisfies LeadRating[];

export type RatingFilter = LeadRating | 'all' | 'unrated';

interface LeadCounts {
  todayCount: number;
  eventCount: number;
  hotCount: number;
}

/** `changes` are those that the user made as staff of the exhibitor that owns `leads`. */
export function listLeadContacts(
  leads: Lead[],
  connections: CachedConnection[],
  changes: QueuedChange[],
): Contact[] {
  const connectionsByLeadId = new Map(connections.map((connection) => [connection.leadId, connection]));
  const contacts = leads.map((lead) => createLeadContact(lead, connectionsByLeadId.get(lead.id)));
  const teamChanges = changes.flatMap(({ payload, rejection }) => {
    const teamChange = toTeamChange(payload);
    return teamChange ? [{ payload: teamChange, rejection }] : [];
  });
  return applyChanges(contacts, teamChanges);
}

export function matchesRating({ leadRating }: Contact, filter: RatingFilter): boolean {
  return filter === 'all' || filter === (leadRating ?? 'unrated');
}

/** Pending scans count, and rejected ones do not. */
export function countLeads(contacts: Contact[], zone: TimeZone, now: Date): LeadCounts {
  const leads = contacts.filter(({ rejection }) => !rejection);
  const dayStart = toInstant(zone, getLocalDate(zone, now), 0).getTime();
  return {
    todayCount: leads.filter(({ createdAt }) => createdAt >= dayStart).length,
    eventCount: leads.length,
    hotCount: leads.filter(({ leadRating }) => leadRating === 'hot').length,
  };
}

/** Returns the part of `change` that reaches the team, if any. A lead outlives the connection that created it. */
function toTeamChange(change: ContactChange): ContactChange | null {
  switch (change.kind) {
    case 'scan':
      return change.isNotePrivate ? { ...change, note: undefined } : change;
    case 'editConnection':
      return change.isNotePrivate ? null : change;
    case 'deleteConnection':
      return null;
    case 'editLead':
      return change;
  }
}

import { MS_PER_MINUTE } from '@/constants/time';
import type { CachedConnection, Lead, LeadRating } from '@/types/contacts';

import { applyChanges } from '../contacts/applyChanges';
import { type Contact, createLeadContact } from '../contacts/contact';
import type { ContactChange, QueuedChange } from '../contacts/contactChange';
import { getLocalDate, getOffsetMinutes, parseDate, type TimeZone } from '../time/eventTime';

export const LEAD_RATINGS = ['hot', 'warm', 'cold'] as const satisfies LeadRating[];

export type RatingFilter = LeadRating | 'all' | 'unrated';

export interface LeadCounts {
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
  const dayStart = getDayStart(zone, now);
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

/** Returns the epoch milliseconds of the latest midnight in `zone`. The offset may have changed since then. */
function getDayStart(zone: TimeZone, now: Date): number {
  const utcMidnight = parseDate(getLocalDate(zone, now)).valueOf();
  const estimate = utcMidnight - getOffsetMinutes(zone, now) * MS_PER_MINUTE;
  return utcMidnight - getOffsetMinutes(zone, estimate) * MS_PER_MINUTE;
}

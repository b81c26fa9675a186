import type { Connection, Lead } from '@/types/contacts';

import { upsertById } from '../collections/upsertById';
import type { ScanChange } from '../contacts/contactChange';

// The server responds to a write to a connection with the connection alone. These functions derive the
// change to its lead, so that a scan does not download the team's whole list.

/** Returns `leads` with the lead that `scan` created or updated. `connection` is the server's response. */
export function addScannedLead(
  leads: Lead[],
  connection: Connection,
  { exhibitorId, leadRating, occurredAt }: ScanChange,
): Lead[] {
  const { leadId, name, company, jobRole, email } = connection;
  if (!leadId || !exhibitorId) return leads;

  const stored = leads.find(({ id }) => id === leadId);
  const sources = stored?.sources ?? [];
  return upsertById(leads, {
    id: leadId,
    exhibitorId,
    name,
    company,
    jobRole,
    email,
    leadRating: leadRating ?? stored?.leadRating ?? null,
    sources: sources.some(({ kind }) => kind === 'scan')
      ? sources
      : [...sources, { kind: 'scan', occurredAt }],
    notes: stored?.notes ?? [],
    createdAt: stored?.createdAt ?? occurredAt,
  });
}

/** Returns `leads` with the note of `connection` as the user's note on its lead, unless it is private. */
export function copySharedNote(
  leads: Lead[],
  { id, leadId, note, isNoteShared }: Connection,
  now: Date,
): Lead[] {
  if (!isNoteShared) return leads;
  const ownNotes =
    note === '' ? [] : [{ id, note, authorLabel: null, isOwn: true, updatedAt: now.toISOString() }];
  return leads.map((lead) =>
    lead.id === leadId
      ? { ...lead, notes: [...lead.notes.filter(({ isOwn }) => !isOwn), ...ownNotes] }
      : lead,
  );
}

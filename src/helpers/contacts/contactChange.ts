import type { LeadRating } from '@/types/contacts';

import type { Scan } from '../scanner/scan';

/** An absent field keeps its stored value. An empty `note` or a null `leadRating` removes it. */
interface ContactEdit {
  note?: string;
  leadRating?: LeadRating | null;
}

interface BaseChange {
  eventId: string;
  /** The exhibitor that the user worked for when they made the change. */
  exhibitorId: string | null;
  /** A connection id, a lead id or a badge hash. A scan always has the hash of its `badge`. */
  contactId: string;
}

export interface ScanChange extends BaseChange, ContactEdit {
  kind: 'scan';
  badge: Scan;
  occurredAt: string;
  /** The note on screen when the user typed `note`, if there was one. */
  baseNote?: string;
  /** False only if the screen told the user that their team sees the note. */
  isNotePrivate: boolean;
}

export interface ConnectionEdit extends BaseChange {
  kind: 'editConnection';
  note: string;
  isNotePrivate: boolean;
}

export interface ConnectionDeletion extends BaseChange {
  kind: 'deleteConnection';
  /** Set when the user deleted an unresolved scan. `contactId` is then its badge hash. */
  scannedAt?: string;
}

export interface LeadEdit extends BaseChange, ContactEdit {
  kind: 'editLead';
}

/** The queued form of a write to connections or leads. */
export type ContactChange = ScanChange | ConnectionEdit | ConnectionDeletion | LeadEdit;

export interface QueuedChange {
  payload: ContactChange;
  rejection?: { code: string; message: string };
}

/** Returns a scan of the same badge, at the same time, that changes only the fields in `edit`. */
export function createRepeatScan(scan: ScanChange, edit: Partial<ScanChange>): ScanChange {
  return { ...scan, baseNote: undefined, note: undefined, leadRating: undefined, ...edit };
}

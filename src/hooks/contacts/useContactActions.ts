import { type Contact, isLead } from '@/helpers/contacts/contact';
import { type ContactChange, createRepeatScan } from '@/helpers/contacts/contactChange';
import { useEvent } from '@/providers/contexts';
import { contactMutation } from '@/queries/connections/contactMutation';
import type { LeadRating } from '@/types/contacts';

import { useRejectedScans } from './useRejectedScans';
import { useOwnExhibitorId } from '../leads/useOwnExhibitorId';
import { useEnqueue } from '../sync/useQueue';

/** Each action resolves with false, after telling the user, when its change could not be stored. */
interface ContactActions {
  /** Whether the team sees the note that `saveNote` saves. The screen must say which is the case. */
  isNoteShared: boolean;
  canRate: boolean;
  saveNote: (note: string) => Promise<boolean>;
  saveRating: (leadRating: LeadRating | null) => Promise<boolean>;
  deleteConnection: () => Promise<boolean>;
}

export function useContactActions(contact: Contact): ContactActions {
  const exhibitorId = useOwnExhibitorId();
  const target = { eventId: useEvent().id, exhibitorId, contactId: contact.id };
  const enqueueChange = useEnqueueChange();
  const { unresolvedScan, leadId } = contact;
  const isNoteShared = contact.isNoteShared && exhibitorId !== null;

  function saveNote(note: string): Promise<boolean> {
    const isNotePrivate = !isNoteShared;
    if (unresolvedScan)
      return enqueueChange(createRepeatScan(unresolvedScan, { baseNote: contact.note, note, isNotePrivate }));
    if (contact.id === leadId) return enqueueChange({ kind: 'editLead', ...target, note });
    return enqueueChange({ kind: 'editConnection', ...target, note, isNotePrivate });
  }

  function saveRating(leadRating: LeadRating | null): Promise<boolean> {
    if (unresolvedScan) return enqueueChange(createRepeatScan(unresolvedScan, { leadRating }));
    return enqueueChange({ kind: 'editLead', ...target, contactId: leadId ?? contact.id, leadRating });
  }

  return {
    isNoteShared,
    canRate: exhibitorId !== null && isLead(contact),
    saveNote,
    saveRating,
    deleteConnection: () =>
      enqueueChange({ kind: 'deleteConnection', ...target, scannedAt: unresolvedScan?.occurredAt }),
  };
}

/** Returns a function that queues a change. A scan follows its badge's rejected scans, which are sent again. */
export function useEnqueueChange(): (change: ContactChange) => Promise<boolean> {
  const enqueueMutation = useEnqueue(contactMutation);
  const { resendScans } = useRejectedScans();

  return async (change) => {
    if (change.kind === 'scan') await resendScans(change.contactId);
    return (await enqueueMutation(change)) !== null;
  };
}

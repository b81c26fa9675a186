import { type Contact, createScanContact } from './contact';
import type { ConnectionEdit, LeadEdit, QueuedChange, ScanChange } from './contactChange';
import { mergeNote } from './mergeNote';

/** Returns `storedContacts` as they will be once `changes` are sent, newest first. */
export function applyChanges(storedContacts: Contact[], changes: QueuedChange[]): Contact[] {
  const contactsById = new Map(storedContacts.map((contact) => [contact.id, contact]));
  const idsByAlias = new Map(
    storedContacts.flatMap(({ id, aliasIds }) => aliasIds.map((aliasId) => [aliasId, id] as const)),
  );

  for (const { payload: change, rejection } of changes) {
    // A rejected scan has its own row, so that discarding it leaves a stored contact as it is.
    if (rejection) idsByAlias.delete(change.contactId);
    const id = idsByAlias.get(change.contactId) ?? change.contactId;

    if (change.kind === 'deleteConnection') {
      contactsById.delete(id);
      continue;
    }
    const contact = contactsById.get(id) ?? (change.kind === 'scan' ? createScanContact(change) : undefined);
    if (contact) contactsById.set(id, { ...applyEdit(contact, change), isPending: !rejection, rejection });
  }
  return [...contactsById.values()].sort((first, second) => second.createdAt - first.createdAt);
}

function applyEdit(contact: Contact, change: ScanChange | ConnectionEdit | LeadEdit): Contact {
  const edited = { ...contact };
  if (change.kind !== 'editConnection' && change.leadRating !== undefined)
    edited.leadRating = change.leadRating;
  if (change.note === undefined) return edited;

  // A connection's private note is separate from the note on its lead.
  if (change.kind === 'editLead') return contact.isNoteShared ? { ...edited, note: change.note } : edited;
  const note =
    change.kind === 'scan'
      ? mergeNote({ baseNote: change.baseNote ?? '', editedNote: change.note, storedNote: contact.note })
      : change.note;
  return { ...edited, note, isNoteShared: !change.isNotePrivate };
}

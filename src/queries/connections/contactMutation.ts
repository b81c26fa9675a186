import { deleteConnection, patchConnection, postConnection } from '@/api/connections';
import { ApiError } from '@/api/errors';
import { patchLead } from '@/api/leads';
import { upsertById } from '@/helpers/collections/upsertById';
import { findDeletedConnectionId } from '@/helpers/connections/findDeletedConnectionId';
import { getConnectionNote } from '@/helpers/contacts/contact';
import type {
  ConnectionDeletion,
  ConnectionEdit,
  ContactChange,
  LeadEdit,
  ScanChange,
} from '@/helpers/contacts/contactChange';
import { MAX_NOTE_LENGTH, mergeNote } from '@/helpers/contacts/mergeNote';
import { addScannedLead, copySharedNote } from '@/helpers/leads/leadUpdates';
import { t } from '@/i18n';
import type { Connection, Lead } from '@/types/contacts';

import { createLeadsQuery } from '../leads/leadsQuery';
import type { MutationContext, MutationDefinition } from '../mutationDefinition';
import { createConnectionsQuery } from './connectionsQuery';

/** Every write to connections and leads. They share a resource because a note belongs to both. */
export const contactMutation: MutationDefinition<ContactChange> = {
  type: 'changeContact',
  resource: 'contacts',
  // A rejected scan stays in the list with its note, because the user may be unable to repeat it.
  isResendable: ({ kind }) => kind === 'scan',
  supersedesRejection: ({ kind, contactId }, rejected) =>
    kind === 'deleteConnection' && contactId === rejected.contactId,
  sendMutation(context, change) {
    switch (change.kind) {
      case 'scan':
        return sendScan(context, change);
      case 'editConnection':
        return sendConnectionEdit(context, change);
      case 'deleteConnection':
        return sendConnectionDeletion(context, change);
      case 'editLead':
        return sendLeadEdit(context, change);
    }
  },
};

/** Resolves the badge first, so that the note is merged with the one that the server already has. */
async function sendScan(context: MutationContext, scan: ScanChange): Promise<void> {
  const { eventId, exhibitorId, badge, occurredAt, baseNote = '', note, isNotePrivate, leadRating } = scan;
  const request = { eventId, badgeIdentifier: badge.value, occurredAt, isNotePrivate, leadRating };
  const connection = await postConnection(context.api, request);
  await storeConnection(context, connection, [scan.contactId]);
  await updateLeads(context, exhibitorId, (leads) => addScannedLead(leads, connection, scan));

  if (note !== undefined) {
    const leads = context.queryClient.getQueryData(createLeadsQuery(context, exhibitorId).queryKey);
    const lead = leads?.find(({ id }) => id === connection.leadId);
    const mergedNote = mergeNote({
      baseNote,
      editedNote: note,
      storedNote: getConnectionNote(connection, lead),
    });
    requireNoteWithinLimit(mergedNote, connection);
    await sendConnectionEdit(context, {
      eventId,
      exhibitorId,
      contactId: connection.id,
      note: mergedNote,
      isNotePrivate,
    });
  }
  // On a scan, the server reads a null rating as "keep".
  if (leadRating === null && connection.leadId) {
    await sendLeadEdit(context, { eventId, exhibitorId, contactId: connection.leadId, leadRating });
  }
}

/** Rejects the scan as the server would, with a message that names the cause. Both notes are kept whole. */
function requireNoteWithinLimit(mergedNote: string, { name }: Connection): void {
  if (Array.from(mergedNote).length <= MAX_NOTE_LENGTH) return;
  const message = t('connections.notesTooLong', { name, maxLength: MAX_NOTE_LENGTH });
  throw new ApiError(422, { code: 'validation_failed', message });
}

async function sendConnectionEdit(
  context: MutationContext,
  { exhibitorId, contactId, note, isNotePrivate }: Omit<ConnectionEdit, 'kind'>,
): Promise<void> {
  const connection = await patchConnection(context.api, contactId, { note, isNotePrivate });
  await storeConnection(context, connection, []);
  await updateLeads(context, exhibitorId, (leads) => copySharedNote(leads, connection, new Date()));
}

async function sendConnectionDeletion(context: MutationContext, deletion: ConnectionDeletion): Promise<void> {
  const query = createConnectionsQuery(context, deletion.eventId);
  const connectionId = findDeletedConnectionId(
    context.queryClient.getQueryData(query.queryKey) ?? [],
    deletion,
  );
  if (!connectionId) return;

  await deleteConnection(context.api, connectionId);
  await context.updateQuery(query, (connections) => connections?.filter(({ id }) => id !== connectionId));
}

async function sendLeadEdit(
  context: MutationContext,
  { eventId, exhibitorId, contactId, note, leadRating }: Omit<LeadEdit, 'kind'>,
): Promise<void> {
  const lead = await patchLead(context.api, contactId, { note, leadRating });
  await updateLeads(context, exhibitorId, (leads) => upsertById(leads, lead));
  if (note === undefined) return;

  await context.updateQuery(createConnectionsQuery(context, eventId), (connections) =>
    connections?.map((connection) =>
      connection.leadId === lead.id && connection.isNoteShared ? { ...connection, note } : connection,
    ),
  );
}

function storeConnection(
  context: MutationContext,
  connection: Connection,
  newHashes: string[],
): Promise<void> {
  return context.updateQuery(createConnectionsQuery(context, connection.eventId), (connections = []) => {
    const storedHashes = connections.find(({ id }) => id === connection.id)?.badgeHashes ?? [];
    return upsertById(connections, {
      ...connection,
      badgeHashes: [...new Set([...storedHashes, ...newHashes])],
    });
  });
}

/** Never creates the list, so a response that arrives after the role is revoked stores no lead. */
async function updateLeads(
  context: MutationContext,
  exhibitorId: string | null,
  update: (leads: Lead[]) => Lead[],
): Promise<void> {
  if (exhibitorId)
    await context.updateQuery(createLeadsQuery(context, exhibitorId), (leads) => leads && update(leads));
}

import { t } from '@/i18n';
import type { Event } from '@/types/api';
import type { CachedConnection, Lead } from '@/types/contacts';

import { applyChanges } from '../contacts/applyChanges';
import { type Contact, createConnectionContact } from '../contacts/contact';
import type { QueuedChange } from '../contacts/contactChange';
import { createSourceTimeColumn, PERSON_COLUMNS, STATUS_COLUMN } from '../contacts/csvColumns';
import { formatCsv } from '../csv/formatCsv';

export function listConnectionContacts(
  connections: CachedConnection[],
  leads: Lead[],
  changes: QueuedChange[],
): Contact[] {
  const leadsById = new Map<string | null, Lead>(leads.map((lead) => [lead.id, lead]));
  const contacts = connections.map((connection) =>
    createConnectionContact(connection, leadsById.get(connection.leadId)),
  );
  return applyChanges(contacts, changes);
}

export function formatConnectionsCsv(contacts: Contact[], event: Event): string {
  return formatCsv(contacts, [
    ...PERSON_COLUMNS,
    { header: t('connections.fields.note'), getValue: ({ note }) => note },
    createSourceTimeColumn('scan', event),
    STATUS_COLUMN,
  ]);
}

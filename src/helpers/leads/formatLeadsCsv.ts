import { t } from '@/i18n';
import type { Event } from '@/types/api';

import type { Contact } from '../contacts/contact';
import { createSourceTimeColumn, PERSON_COLUMNS, STATUS_COLUMN } from '../contacts/csvColumns';
import { formatCsv } from '../csv/formatCsv';

/** `userLabel` names the author of the user's own notes. */
export function formatLeadsCsv(contacts: Contact[], event: Event, userLabel: string): string {
  return formatCsv(contacts, [
    ...PERSON_COLUMNS,
    {
      header: t('leads.rating'),
      getValue: ({ leadRating }) => leadRating && t(`leads.ratings.${leadRating}`),
    },
    {
      header: t('leads.source'),
      getValue: ({ sources }) => sources.map(({ kind }) => t(`leads.sources.${kind}`)).join('; '),
    },
    createSourceTimeColumn('scan', event),
    createSourceTimeColumn('contactRequest', event),
    createSourceTimeColumn('meeting', event),
    { header: t('leads.notes'), getValue: (contact) => formatNotes(contact, userLabel) },
    STATUS_COLUMN,
  ]);
}

function formatNotes(contact: Contact, userLabel: string): string {
  return [{ authorLabel: userLabel, note: contact.note }, ...contact.teammateNotes]
    .filter(({ note }) => note !== '')
    .map(({ authorLabel, note }) => `${authorLabel ?? t('leads.formerTeammate')}: ${note}`)
    .join('\n');
}

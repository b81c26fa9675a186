import { t } from '@/i18n';
import type { Event, Schemas } from '@/types/api';

import type { Contact } from './contact';
import { formatContactTitle } from './contactText';
import type { CsvColumn } from '../csv/formatCsv';
import { formatJobRole } from '../registration/jobRoleText';
import { toLocalTime } from '../time/eventTime';

export const PERSON_COLUMNS: CsvColumn<Contact>[] = [
  { header: t('connections.fields.name'), getValue: formatContactTitle },
  { header: t('connections.fields.company'), getValue: ({ person }) => person?.company },
  { header: t('connections.fields.jobRole'), getValue: ({ person }) => person && formatJobRole(person) },
  { header: t('connections.fields.email'), getValue: ({ person }) => person?.email },
];

/** Explains why the row of an unresolved scan has no details. */
export const STATUS_COLUMN: CsvColumn<Contact> = {
  header: t('connections.fields.status'),
  getValue: ({ unresolvedScan, rejection }) => unresolvedScan && (rejection?.message ?? t('common.pending')),
};

/** The value is in the event's time zone, in a format that spreadsheets read as a date in any locale. */
export function createSourceTimeColumn(kind: Schemas['LeadSourceKind'], event: Event): CsvColumn<Contact> {
  return {
    header: `${t(`leads.sources.${kind}`)} (${t('common.zoneLabel', { city: event.city })})`,
    getValue: ({ sources }) => {
      const source = sources.find((candidate) => candidate.kind === kind);
      return source && toLocalTime(event, source.occurredAt).format('YYYY-MM-DD HH:mm');
    },
  };
}

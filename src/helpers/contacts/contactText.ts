import { t } from '@/i18n';
import type { Event } from '@/types/api';

import type { Contact } from './contact';
import { formatJobRole, formatRoleAndCompany } from '../registration/jobRoleText';
import { formatTime } from '../time/formatTime';

export function formatContactTitle({ person, unresolvedScan }: Contact): string {
  if (person) return person.name;
  return unresolvedScan?.badge.kind === 'code'
    ? t('connections.typedBadge', { code: unresolvedScan.badge.value })
    : t('connections.scannedBadge');
}

export function formatContactSubtitle({ person, rejection, createdAt }: Contact, event: Event): string {
  if (person) return formatRoleAndCompany(person);
  return rejection?.message ?? t('connections.savedAt', { time: formatTime(event, createdAt) });
}

export function listSearchFields(contact: Contact): string[] {
  const { person, note, teammateNotes } = contact;
  const details = person ? [person.company, formatJobRole(person), person.email] : [];
  return [
    formatContactTitle(contact),
    ...details,
    note,
    ...teammateNotes.map((teammateNote) => teammateNote.note),
  ];
}

/** Escapes `email`, whose local part may contain `?` or `&`, so that it cannot add a header. */
export function createMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

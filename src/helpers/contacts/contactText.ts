import { t } from '@/i18n';
import type { Event } from '@/types/api';
import type { Person } from '@/types/contacts';

import type { Contact } from './contact';
import { joinDetails } from '../text/joinDetails';
import { formatTime } from '../time/formatTime';

export function formatJobRole({ jobRole }: Pick<Person, 'jobRole'>): string {
  return t(`registration.jobRoles.${jobRole}`);
}

export function formatContactTitle({ person, unresolvedScan }: Contact): string {
  if (person) return person.name;
  return unresolvedScan?.badge.kind === 'code'
    ? t('connections.typedBadge', { code: unresolvedScan.badge.value })
    : t('connections.scannedBadge');
}

export function formatContactSubtitle({ person, rejection, createdAt }: Contact, event: Event): string {
  if (person) return joinDetails(formatJobRole(person), person.company);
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

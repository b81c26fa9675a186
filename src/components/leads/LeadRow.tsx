import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Contact } from '@/helpers/contacts/contact';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatTime } from '@/helpers/time/formatTime';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { SOURCE_ICONS } from '../contacts/ContactFacts';
import { ContactRow } from '../contacts/ContactRow';
import { RowCaption } from '../contacts/RowCaption';

export function LeadRow({ contact }: { contact: Contact }): ReactNode {
  const event = useEvent();
  const [firstSource] = contact.sources;
  const noteCount = contact.teammateNotes.length + (contact.note === '' ? 0 : 1);
  return (
    <ContactRow contact={contact} onPress={() => router.push(`/leads/${contact.id}`)}>
      {contact.person && firstSource && (
        <RowCaption
          icon={SOURCE_ICONS[firstSource.kind]}
          text={joinDetails(
            t(`leads.sources.${firstSource.kind}`),
            formatTime(event, firstSource.occurredAt),
            noteCount > 0 && t('leads.noteCount', { count: noteCount }),
          )}
        />
      )}
    </ContactRow>
  );
}

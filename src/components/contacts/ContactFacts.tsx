import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Contact } from '@/helpers/contacts/contact';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatDayAndTime, formatZoneLabel } from '@/helpers/time/formatTime';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Schemas } from '@/types/api';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export const SOURCE_ICONS: Record<Schemas['LeadSourceKind'], IconName> = {
  scan: 'scan',
  contactRequest: 'send',
  meeting: 'meeting',
};

/** The email address, and how and when the details were shared. */
export function ContactFacts({ contact: { person, sources } }: { contact: Contact }): ReactNode {
  const event = useEvent();
  return (
    <Section title={t('connections.details')}>
      <RowGroup>
        {person && (
          <ListRow title={t('connections.fields.email')} leading={<IconTile icon="mail" tone="secondary" />}>
            <AppText selectable variant="detail" color="secondary">
              {person.email}
            </AppText>
          </ListRow>
        )}
        {sources.map(({ kind, occurredAt }) => (
          <ListRow
            key={kind}
            title={t(`leads.sources.${kind}`)}
            subtitle={joinDetails(formatDayAndTime(event, occurredAt), formatZoneLabel(event, occurredAt))}
            leading={<IconTile icon={SOURCE_ICONS[kind]} tone="secondary" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

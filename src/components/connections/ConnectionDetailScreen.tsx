import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findContact } from '@/helpers/contacts/contact';
import { useConnections } from '@/hooks/contacts/useContacts';
import { t } from '@/i18n';

import { DeleteConnectionAction } from './DeleteConnectionAction';
import { ContactDetail } from '../contacts/ContactDetail';
import { MissingItem } from '../ui/MissingItem';

export function ConnectionDetailScreen(): ReactNode {
  const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
  const { data: contacts, loadState } = useConnections();
  const contact = findContact(contacts, connectionId);

  return contact ? (
    <ContactDetail
      contact={contact}
      loadState={loadState}
      extraAction={<DeleteConnectionAction contact={contact} />}
    />
  ) : (
    <MissingItem
      loadState={loadState}
      title={t('connections.missingTitle')}
      message={t('connections.missingMessage')}
    />
  );
}

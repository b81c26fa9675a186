import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useConnections } from '@/hooks/contacts/useContacts';
import { t } from '@/i18n';

import { UnsyncedScanPills } from './UnsyncedScanPills';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ConnectionsHomeRow(): ReactNode {
  const { data: contacts } = useConnections();
  const count = contacts.filter(({ rejection }) => !rejection).length;
  return (
    <ListRow
      title={t('connections.title')}
      subtitle={count > 0 ? t('connections.personCount', { count }) : t('connections.homeEmpty')}
      leading={<IconTile icon="people" tone="info" />}
      onPress={() => router.push('/connections')}
    >
      <UnsyncedScanPills contacts={contacts} />
    </ListRow>
  );
}

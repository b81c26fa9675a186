import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Contact, countPendingScans } from '@/helpers/contacts/contact';
import { t } from '@/i18n';

import { Pill } from '../ui/Pill';

/** The counts of pending and rejected scans in `contacts`. Renders nothing when there are none. */
export function UnsyncedScanPills({ contacts }: { contacts: Contact[] }): ReactNode {
  const pendingCount = countPendingScans(contacts);
  const rejectedCount = contacts.filter(({ rejection }) => rejection).length;
  if (pendingCount + rejectedCount === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {pendingCount > 0 && (
        <Pill icon="clock" tone="warning" label={t('connections.pendingCount', { count: pendingCount })} />
      )}
      {rejectedCount > 0 && (
        <Pill icon="error" tone="danger" label={t('connections.notSavedCount', { count: rejectedCount })} />
      )}
    </View>
  );
}

import type { ReactNode } from 'react';

import { type Contact, countPendingScans } from '@/helpers/contacts/contact';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';

import { IconLabel } from '../ui/IconLabel';

/** Shown only while the phone is offline and `contacts` has pending scans. */
export function PendingScansLabel({ contacts }: { contacts: Contact[] }): ReactNode {
  const isOnline = useIsOnline();
  const count = countPendingScans(contacts);
  if (isOnline || count === 0) return null;
  return <IconLabel icon="clock" color="warning" label={t('connections.willSync', { count })} />;
}

import type { ReactNode } from 'react';

import type { Contact } from '@/helpers/contacts/contact';
import { t } from '@/i18n';

import { Pill } from '../ui/Pill';

export function SyncPill({ contact: { isPending, rejection } }: { contact: Contact }): ReactNode {
  if (rejection) return <Pill icon="error" tone="danger" label={t('connections.notSaved')} />;
  if (isPending) return <Pill icon="clock" tone="warning" label={t('common.pending')} />;
  return <Pill icon="checkCircle" tone="success" label={t('connections.saved')} />;
}

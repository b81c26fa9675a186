import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { countLeads } from '@/helpers/leads/leadList';
import { useLeads } from '@/hooks/contacts/useContacts';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function LeadsHomeRow({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const { todayCount, eventCount } = countLeads(useLeads(exhibitorId).data, useEvent(), useNow());
  return (
    <ListRow
      title={t('leads.title')}
      subtitle={eventCount > 0 ? t('leads.homeSummary', { todayCount, eventCount }) : t('leads.homeEmpty')}
      leading={<IconTile icon="hot" tone="danger" />}
      onPress={() => router.push('/leads')}
    />
  );
}

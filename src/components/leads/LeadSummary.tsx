import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';
import { countLeads } from '@/helpers/leads/leadList';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS, type Gradient } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GradientBackdrop } from '../ui/GradientBackdrop';

export function LeadSummary({ contacts }: { contacts: Contact[] }): ReactNode {
  const event = useEvent();
  const { todayCount, eventCount, hotCount } = countLeads(contacts, event, useNow());
  return (
    <View className="flex-row flex-wrap gap-2">
      <SummaryTile label={t('common.today')} value={todayCount} gradient={CITY_GRADIENTS[event.city]} />
      <SummaryTile label={t('leads.eventTotal')} value={eventCount} />
      <SummaryTile label={t('leads.hotTotal')} value={hotCount} />
    </View>
  );
}

function SummaryTile({
  label,
  value,
  gradient,
}: {
  label: string;
  value: number;
  gradient?: Gradient;
}): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} className="min-w-[30%] grow p-3">
      {gradient && <GradientBackdrop gradient={gradient} ringPosition="bottom" />}
      <AppText variant="title" color={gradient ? 'onDark' : 'content'}>
        {t('leads.formattedCount', { value })}
      </AppText>
      <AppText variant="caption" color={gradient ? 'onDark' : 'secondary'}>
        {label}
      </AppText>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';
import { countLeads } from '@/helpers/leads/leadList';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GradientBackdrop } from '../ui/GradientBackdrop';

/** Three larger numbers in title type do not fit across a small phone. */
const MAX_TITLE_VALUE = 999;

export function LeadSummary({ contacts }: { contacts: Contact[] }): ReactNode {
  const event = useEvent();
  const { todayCount, eventCount, hotCount } = countLeads(contacts, event, useNow());
  const tiles = [
    { label: t('common.today'), value: todayCount, isHighlighted: true },
    { label: t('leads.eventTotal'), value: eventCount },
    { label: t('leads.hotTotal'), value: hotCount },
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, value, isHighlighted }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-[30%] grow p-3"
        >
          {isHighlighted && <GradientBackdrop gradient={CITY_GRADIENTS[event.city]} ringPosition="bottom" />}
          <AppText
            variant={eventCount > MAX_TITLE_VALUE ? 'heading' : 'title'}
            color={isHighlighted ? 'onDark' : 'content'}
          >
            {t('leads.formattedCount', { value })}
          </AppText>
          <AppText variant="caption" color={isHighlighted ? 'onDark' : 'secondary'}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

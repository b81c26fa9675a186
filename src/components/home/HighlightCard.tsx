import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { getEventPhase } from '@/helpers/events/eventDates';
import { findNextItem } from '@/helpers/schedule/scheduleItems';
import { countDaysBetween, getLocalDate } from '@/helpers/time/eventTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { NextItemCard } from './NextItemCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** Shows today's next item or, without one, the most useful next step. */
export function HighlightCard(): ReactNode {
  const event = useEvent();
  const now = useNow();
  const nextItem = findNextItem(useScheduleItems().data, event, now);
  const { data: registration, loadState } = useActiveRegistration();
  const phase = getEventPhase(event, now);

  if (nextItem) return <NextItemCard item={nextItem} />;
  if (phase === 'ended')
    return (
      <PromptCard
        icon="calendar"
        title={t('home.endedTitle')}
        message={t('home.endedMessage')}
        href="/events"
      />
    );
  if (!registration && loadState.status === 'ready') {
    return (
      <PromptCard
        icon="badge"
        title={t('home.registerTitle')}
        message={t('home.registerMessage')}
        href={`/events/${event.id}/register`}
      />
    );
  }
  const daysUntilStart = countDaysBetween(getLocalDate(event, now), event.startDate);
  const title =
    phase === 'upcoming' ? t('home.countdown', { count: daysUntilStart }) : t('home.nothingNextTitle');
  return <PromptCard icon="star" title={title} message={t('home.planMessage')} href="/program" />;
}

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  href: Href;
}

function PromptCard({ icon, title, message, href }: PromptCardProps): ReactNode {
  return (
    <Card>
      <Touchable onPress={() => router.navigate(href)} className="flex-row items-center gap-3 p-4">
        <IconTile icon={icon} size="medium" />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="secondary">
            {message}
          </AppText>
        </View>
        <Icon name="chevronRight" size={18} color="secondary" />
      </Touchable>
    </Card>
  );
}

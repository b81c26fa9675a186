import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MS_PER_MINUTE } from '@/constants/time';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatTimeRange, formatZoneLabel } from '@/helpers/time/formatTime';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { ScheduleItem } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

const MAX_COUNTDOWN_MINUTES = 90;

export function NextItemCard({ item }: { item: ScheduleItem }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const cpdHours = useContent('sessions').data.find(({ id }) => id === item.sessionId)?.cpdHours ?? 0;
  return (
    <Card>
      <Touchable
        onPress={() =>
          router.navigate(item.sessionId ? `/sessions/${item.sessionId}` : `/meetings/${item.id}`)
        }
        className="gap-1.5 p-4"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="label" color="primary" className="font-semibold">
            {formatCountdown(item, now)}
          </AppText>
          {cpdHours > 0 && <Pill tone="primary" label={t('program.cpdHours', { count: cpdHours })} />}
        </View>
        <AppText variant="heading" numberOfLines={3}>
          {item.title}
        </AppText>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <IconLabel
            icon="clock"
            label={joinDetails(formatTimeRange(event, item), formatZoneLabel(event, item.startsAt))}
          />
          {item.location !== '' && <IconLabel icon="location" label={item.location} />}
        </View>
      </Touchable>
    </Card>
  );
}

function formatCountdown({ startsAt }: ScheduleItem, now: Date): string {
  const minutes = Math.ceil((Date.parse(startsAt) - now.getTime()) / MS_PER_MINUTE);
  if (minutes <= 0) return t('program.onNow');
  return minutes <= MAX_COUNTDOWN_MINUTES ? t('home.upNextIn', { minutes }) : t('home.upNext');
}

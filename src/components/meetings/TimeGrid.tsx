import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { type BookableTime, type DayPartGroup, getLengthMinutes } from '@/helpers/meetings/slots';
import { findOverlappingItems } from '@/helpers/schedule/clashes';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatTime, formatZoneLabel } from '@/helpers/time/formatTime';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

interface TimeGridProps {
  group: DayPartGroup;
  onSelect: (time: BookableTime) => void;
}

export function TimeGrid({ group: { dayPart, times }, onSelect }: TimeGridProps): ReactNode {
  const event = useEvent();
  const { data: scheduleItems } = useScheduleItems();
  const isLargeText = useIsLargeText();
  const zoneLabel = times[0] && formatZoneLabel(event, times[0].startsAt);
  return (
    <Section title={joinDetails(t(`meetings.book.${dayPart}`), zoneLabel)}>
      <View className="-mx-1 flex-row flex-wrap">
        {times.map((time) => (
          <View key={time.slotIds[0]} className={twJoin('px-1 pb-2', isLargeText ? 'w-1/2' : 'w-1/3')}>
            <TimeButton
              time={time}
              isClashing={findOverlappingItems(scheduleItems, time).length > 0}
              onPress={() => onSelect(time)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

interface TimeButtonProps {
  time: BookableTime;
  isClashing: boolean;
  onPress: () => void;
}

function TimeButton({ time, isClashing, onPress }: TimeButtonProps): ReactNode {
  const startText = formatTime(useEvent(), time.startsAt);
  const lengthText = t('meetings.minutes', { count: getLengthMinutes(time) });
  return (
    <Touchable
      aria-label={joinDetails(startText, lengthText, isClashing && t('schedule.clash'))}
      onPress={onPress}
      className="items-center rounded-xl border border-border bg-card px-1 py-2.5"
    >
      <AppText variant="strong" color={isClashing ? 'secondary' : 'primary'} className="text-center">
        {startText}
      </AppText>
      <View className="flex-row items-center gap-1">
        {isClashing && <Icon name="warning" size={12} color="danger" />}
        <AppText variant="caption" color={isClashing ? 'danger' : 'secondary'}>
          {isClashing ? t('schedule.clash') : lengthText}
        </AppText>
      </View>
    </Touchable>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createItemEntry } from '@/helpers/calendar/calendarEntries';
import { isMeeting } from '@/helpers/meetings/slots';
import { findClashingItemIds } from '@/helpers/schedule/clashes';
import { getItemKey } from '@/helpers/schedule/scheduleItems';
import { useNeedsExactAlarmSetup } from '@/hooks/device/useExactAlarms';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { ExactAlarmBanner } from './ExactAlarmBanner';
import { MeetingRow } from './MeetingRow';
import { ReminderBanner } from './ReminderBanner';
import { StarredSessionRow } from './StarredSessionRow';
import { ShareCalendarButton } from '../calendar/ShareCalendarButton';
import { DayHeading } from '../program/DayHeading';
import { ListFrame } from '../ui/ListFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';

export function ScheduleScreen(): ReactNode {
  const event = useEvent();
  const { data: items, loadState } = useScheduleItems();
  const permission = useNotificationPermission();
  const needsExactAlarmSetup = useNeedsExactAlarmSetup();
  const banner =
    permission === 'granted'
      ? needsExactAlarmSetup && <ExactAlarmBanner />
      : permission && <ReminderBanner permission={permission} />;
  const clashingIds = findClashingItemIds(items);

  return (
    <>
      <ScreenHeader
        title={t('schedule.title')}
        trailing={
          items.length > 0 && (
            <ShareCalendarButton baseName={`${event.slug}-schedule`} entries={items.map(createItemEntry)} />
          )
        }
      />
      <ListFrame
        items={items}
        loadState={loadState}
        keyExtractor={getItemKey}
        header={items.length > 0 && banner}
        renderItem={({ item, index }) => (
          // The key stops a recycled row from inheriting another item's open swipe action.
          <View key={getItemKey(item)} className="pb-2">
            <DayHeading instant={item.startsAt} previousInstant={items[index - 1]?.startsAt} />
            {isMeeting(item) && <MeetingRow meeting={item} isClashing={clashingIds.has(item.id)} />}
            {item.sessionId && (
              <StarredSessionRow
                item={item}
                sessionId={item.sessionId}
                isClashing={clashingIds.has(item.id)}
              />
            )}
          </View>
        )}
        emptyView={
          <StatusView
            icon="star"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
            action={{ label: t('schedule.browse'), onPress: () => router.navigate('/program') }}
          />
        }
      />
    </>
  );
}

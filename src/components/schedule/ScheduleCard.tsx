import type { ReactNode } from 'react';

import { getReminderTime } from '@/helpers/schedule/reminders';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatTime } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useLeadMinutes } from '@/hooks/settings/useLeadMinutes';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Tone } from '@/tokens/colors';
import type { ScheduleItem } from '@/types/api';

import { SwipeToRemove } from './SwipeToRemove';
import { AgendaCard } from '../program/AgendaCard';
import type { Action } from '../ui/Button';
import { Pill } from '../ui/Pill';

interface ScheduleCardProps {
  item: ScheduleItem;
  isClashing: boolean;
  tone: Tone;
  pills: ReactNode;
  onPress: () => void;
  removeAction: Action;
}

/** The parts that sessions and meetings share in My Schedule: clash, reminder and removal. */
export function ScheduleCard({
  item,
  isClashing,
  tone,
  pills,
  onPress,
  removeAction,
}: ScheduleCardProps): ReactNode {
  const reminderText = useReminderText(item);
  return (
    <SwipeToRemove action={removeAction}>
      <AgendaCard
        timeRange={item}
        title={item.title}
        subtitle={joinDetails(item.location, reminderText)}
        tone={isClashing ? 'danger' : tone}
        isCancelled={item.status === 'cancelled'}
        pills={
          <>
            {isClashing && <Pill tone="critical" icon="warning" label={t('schedule.clash')} />}
            {pills}
          </>
        }
        onPress={onPress}
        accessibilityActions={[{ name: 'remove', label: removeAction.label }]}
        onAccessibilityAction={removeAction.onPress}
      />
    </SwipeToRemove>
  );
}

function useReminderText(item: ScheduleItem): string | null {
  const event = useEvent();
  const isPermitted = useNotificationPermission() === 'granted';
  const reminderTime = getReminderTime(item, useLeadMinutes().leadMinutes, useNow());
  if (!isPermitted || reminderTime === null) return null;
  return t('schedule.reminderAt', { time: formatTime(event, reminderTime) });
}

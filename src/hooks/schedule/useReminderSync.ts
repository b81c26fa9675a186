import { useEffect } from 'react';

import { listExpectedReminders } from '@/helpers/schedule/reminders';
import { useAppScope, useUserScope } from '@/providers/contexts';
import { onResume } from '@/stores/deviceStore';

import { useAllScheduleItems } from './useScheduleItems';
import { useNotificationPermission } from '../device/useNotificationPermission';
import { useEvents } from '../events/useEvents';
import { useLeadMinutes } from '../settings/useLeadMinutes';

/** Reconciles the phone's reminders with the schedule at launch, on foreground and after each change. */
export function useReminderSync(): void {
  const { deviceStore, services } = useAppScope();
  const { reconcileReminders } = useUserScope();
  const { data: items, loadState: scheduleState } = useAllScheduleItems();
  const { data: events, loadState: eventsState } = useEvents();
  const { leadMinutes } = useLeadMinutes();
  const isPermitted = useNotificationPermission() === 'granted';
  // Absent data is not an empty schedule, and must not cancel the pending reminders.
  const hasData = eventsState.status === 'ready' && (scheduleState.status === 'ready' || items.length > 0);

  useEffect(() => {
    if (!isPermitted || !hasData) return;
    function updateReminders(options?: { reschedulesAll: boolean }): void {
      reconcileReminders(listExpectedReminders(items, events, leadMinutes, new Date()), options).catch(
        services.crashReporter.reportError,
      );
    }
    updateReminders();
    return onResume(deviceStore, () => updateReminders({ reschedulesAll: true }));
  }, [deviceStore, events, hasData, isPermitted, items, leadMinutes, reconcileReminders, services]);
}

import { useStore } from 'zustand';

import { createNotificationTarget } from '@/helpers/schedule/scheduleItems';
import { formatNotice, type NoticeText } from '@/helpers/updates/noticeText';
import type { ScheduleChange } from '@/helpers/updates/scheduleChanges';
import { useUserScope } from '@/providers/contexts';

import { useNow } from '../device/useDeviceState';
import { useEvents } from '../events/useEvents';
import { useOpenNotificationTarget } from '../schedule/useNotificationTaps';

export interface ScheduleNotice extends NoticeText {
  change: ScheduleChange;
  /** The number of notices that follow this one. */
  remainingCount: number;
  openNotice: () => void;
  dismissNotice: () => void;
  dismissAllNotices: () => void;
}

/** Returns the notice of the changed item that starts first. */
export function useScheduleNotice(): ScheduleNotice | null {
  const { changeTracker } = useUserScope();
  const storedChanges = useStore(changeTracker.store, (state) => state.changes);
  const { data: events } = useEvents();
  const now = useNow();
  const openTarget = useOpenNotificationTarget();

  const changes = storedChanges
    .filter(({ item }) => events.some(({ id }) => id === item.eventId))
    .sort((first, second) => Date.parse(first.item.startsAt) - Date.parse(second.item.startsAt));
  const [change] = changes;
  const event = events.find(({ id }) => id === change?.item.eventId);
  if (!change || !event) return null;

  return {
    ...formatNotice(change, event, now),
    change,
    remainingCount: changes.length - 1,
    openNotice: () => {
      changeTracker.dismissChanges([change]);
      openTarget(
        change.kind === 'deleted'
          ? { eventId: event.id, sessionId: null }
          : createNotificationTarget(change.item),
      );
    },
    dismissNotice: () => changeTracker.dismissChanges([change]),
    dismissAllNotices: () => changeTracker.dismissChanges(changes),
  };
}

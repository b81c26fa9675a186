import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationTarget } from '@/types/reminder';

import { useServices } from '../device/useServices';
import { useOpenEvent } from '../events/useEvents';

export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const openEvent = useOpenEvent();
  return ({ eventId, sessionId, meetingId }) => {
    openEvent(eventId, '/schedule');
    if (sessionId) router.push(`/sessions/${sessionId}`);
    else if (meetingId) router.push(`/meetings/${meetingId}`);
    // `openEvent` selects a tab only when it has a screen to close.
    else router.navigate('/schedule');
  };
}

/** Opens the item of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const openTarget = useEffectEvent(useOpenNotificationTarget());
  useEffect(() => notifications.onNotificationTap((target) => openTarget(target)), [notifications]);
}

import { useDeferredLink } from '@/hooks/auth/useDeferredLink';
import { useTodaysEventSelection } from '@/hooks/events/useTodaysEventSelection';
import { useRevokedRoleCleanup } from '@/hooks/exhibitors/useRevokedRoleCleanup';
import { useRosterSync } from '@/hooks/kiosk/useRosterSync';
import { useNotificationTaps } from '@/hooks/schedule/useNotificationTaps';
import { useReminderSync } from '@/hooks/schedule/useReminderSync';
import { useBackgroundSync } from '@/hooks/sync/useBackgroundSync';
import { useConnectivityToast } from '@/hooks/sync/useConnectivityToast';

/** Runs the effects that last while a user is signed in. As a leaf, its re-renders affect no screen. */
export function BackgroundTasks(): null {
  useBackgroundSync();
  useConnectivityToast();
  useTodaysEventSelection();
  useReminderSync();
  useNotificationTaps();
  useDeferredLink();
  useRevokedRoleCleanup();
  useRosterSync();
  return null;
}

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createProvisionalItem } from '@/helpers/schedule/scheduleItems';
import { useUserScope } from '@/providers/contexts';
import { filterMutations } from '@/queries/mutationDefinition';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { starMutation } from '@/queries/schedule/starMutation';
import type { Session } from '@/types/api';

import { useNotificationPrompt } from '../device/useNotificationPermission';
import { useServices } from '../device/useServices';
import { useEnqueue } from '../sync/useQueue';

/** Subscribes to booleans only, so starring one session re-renders no other session's row. */
export function useSessionStar(session: Session): { isStarred: boolean; toggleStar: () => Promise<void> } {
  const { api, queue, userId } = useUserScope();
  const { playHaptic } = useServices();
  const enqueueStar = useEnqueue(starMutation);
  const promptForNotifications = useNotificationPrompt();

  const { data: storedValue } = useQuery({
    ...createScheduleQuery(api),
    select: (items) => items.some(({ sessionId }) => sessionId === session.id),
    // `useBackgroundSync` fetches the schedule; a row that scrolls into view must not.
    enabled: false,
  });
  const pendingValue = useStore(queue.store, ({ pending }) => {
    const change = filterMutations(pending, starMutation).findLast(
      ({ payload }) => payload.sessionId === session.id,
    );
    return change && change.payload.item !== null;
  });
  const isStarred = pendingValue ?? storedValue ?? false;

  async function toggleStar(): Promise<void> {
    playHaptic('selection');
    const item = isStarred ? null : createProvisionalItem(session, userId, new Date());
    const mutationId = await enqueueStar({ sessionId: session.id, item });
    if (mutationId && item) promptForNotifications();
  }

  return { isStarred, toggleStar };
}

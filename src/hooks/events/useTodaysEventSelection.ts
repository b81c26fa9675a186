import { useEffect } from 'react';

import { useAppScope, useUserScope } from '@/providers/contexts';
import { findTodaysEventId } from '@/queries/events/ownEvents';

/** A launch selects today's event. This does the same when the event begins while the app is in the background. */
export function useTodaysEventSelection(): void {
  const { deviceStore } = useAppScope();
  const scope = useUserScope();

  useEffect(() => {
    let previousEventId = findTodaysEventId(scope);
    return deviceStore.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      const eventId = findTodaysEventId(scope);
      if (isForeground && eventId && eventId !== previousEventId)
        scope.selectedEventStore.setState({ eventId });
      previousEventId = eventId;
    });
  }, [deviceStore, scope]);
}

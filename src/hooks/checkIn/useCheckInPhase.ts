import { useStore } from 'zustand';

import { type EventPhase, getEventPhase } from '@/helpers/events/eventDates';
import { useAppScope, useEvent, useUserScope } from '@/providers/contexts';

/** Returns the event's phase on the server's clock, by which check-ins are judged. It updates each minute. */
export function useCheckInPhase(): EventPhase {
  const event = useEvent();
  const { getServerTime } = useUserScope();
  return useStore(useAppScope().deviceStore, () => getEventPhase(event, getServerTime()));
}

import { getEventPhase } from '@/helpers/events/eventDates';
import { useEvent } from '@/providers/contexts';

import { useNow } from '../device/useDeviceState';

export function useHasEventEnded(): boolean {
  return getEventPhase(useEvent(), useNow()) === 'ended';
}

import { useEffect } from 'react';

import type { MeetingSlot } from '@/helpers/meetings/slots';
import { useUserScope } from '@/providers/contexts';
import { createSlotsQuery } from '@/queries/meetings/slotsQuery';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

/** Returns the cached slots, and refetches them on mount: no live message reports other people's bookings. */
export function useSlots(exhibitorId: string): QueryResult<MeetingSlot[]> {
  const { api, queryClient } = useUserScope();
  const result = useCachedList(createSlotsQuery(api, exhibitorId));

  useEffect(() => {
    const { queryKey } = createSlotsQuery(api, exhibitorId);
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [api, exhibitorId, queryClient]);

  return result;
}

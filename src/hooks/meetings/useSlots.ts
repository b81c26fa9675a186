import type { MeetingSlot } from '@/helpers/meetings/slots';
import { useUserScope } from '@/providers/contexts';
import { enableRefetchOnMount } from '@/queries/enableRefetchOnMount';
import { createSlotsQuery } from '@/queries/meetings/slotsQuery';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

export function useSlots(exhibitorId: string): QueryResult<MeetingSlot[]> {
  return useCachedList(enableRefetchOnMount(createSlotsQuery(useUserScope().api, exhibitorId)));
}

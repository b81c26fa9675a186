import type { ApiClient } from '@/api/client';
import { fetchSlots } from '@/api/meetings';
import type { MeetingSlot } from '@/helpers/meetings/slots';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createSlotsQuery(api: ApiClient, exhibitorId: string): QueryDefinition<MeetingSlot[]> {
  return defineQuery([USER_SCOPE, 'meetingSlots', exhibitorId], () => fetchSlots(api, exhibitorId));
}

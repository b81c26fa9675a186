import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { fetchSlots } from '@/api/meetings';
import type { MeetingSlot } from '@/helpers/meetings/slots';
import type { StaffRole } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

const KEY_PREFIX = [USER_SCOPE, 'meetingSlots'];

export function createSlotsQuery(api: ApiClient, exhibitorId: string): QueryDefinition<MeetingSlot[]> {
  return defineQuery([...KEY_PREFIX, exhibitorId], () => fetchSlots(api, exhibitorId));
}

/** Removes the cached slots that name an attendee, at each exhibitor that is not in `roles`. */
export function removeRevokedBookings(queryClient: QueryClient, roles: StaffRole[]): void {
  const isReadable = (slot: MeetingSlot): boolean =>
    !slot.attendee || roles.some(({ exhibitorId }) => exhibitorId === slot.exhibitorId);
  for (const [queryKey, slots] of queryClient.getQueriesData<MeetingSlot[]>({ queryKey: KEY_PREFIX })) {
    if (slots && !slots.every(isReadable)) queryClient.setQueryData(queryKey, slots.filter(isReadable));
  }
}

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { deleteBooking, putBooking } from '@/api/meetings';
import { upsertById } from '@/helpers/collections/upsertById';
import {
  type BookableTime,
  createMeetingItem,
  type Meeting,
  type MeetingSlot,
} from '@/helpers/meetings/slots';
import type { Exhibitor } from '@/types/api';

import { createSlotsQuery } from './slotsQuery';
import type { MutationContext } from '../mutationDefinition';
import { createScheduleQuery } from '../schedule/scheduleQuery';

const UNAVAILABLE_SLOT_CODES = ['slot_taken', 'slot_started', 'slot_not_found'];

export function isSlotUnavailable(error: unknown): error is ApiError {
  return error instanceof ApiError && UNAVAILABLE_SLOT_CODES.includes(error.code);
}

export async function bookMeeting(
  { api, updateQuery, userId }: MutationContext & { userId: string },
  exhibitor: Exhibitor,
  time: BookableTime,
): Promise<void> {
  const slot = await bookFirstAvailableSlot(api, time.slotIds);
  const item = createMeetingItem(slot, exhibitor, userId, new Date());
  await Promise.all([
    updateQuery(createScheduleQuery(api), (items = []) => upsertById(items, item)),
    updateQuery(createSlotsQuery(api, exhibitor.id), (slots = []) => upsertById(slots, slot)),
  ]);
}

export async function cancelMeeting({ api, updateQuery }: MutationContext, meeting: Meeting): Promise<void> {
  await deleteBooking(api, meeting.id);
  await Promise.all([
    updateQuery(createScheduleQuery(api), (items) => items?.filter(({ id }) => id !== meeting.id)),
    updateQuery(createSlotsQuery(api, meeting.exhibitorId), (slots) =>
      slots?.flatMap((slot) => {
        if (slot.id !== meeting.id) return slot;
        // The attendee's cancellation frees the slot, and a representative's deletes it.
        return slot.isOwnBooking ? { ...slot, isOwnBooking: false, isAvailable: true, attendee: null } : [];
      }),
    ),
  ]);
}

async function bookFirstAvailableSlot(
  api: ApiClient,
  [slotId, nextSlotId, ...otherSlotIds]: BookableTime['slotIds'],
): Promise<MeetingSlot> {
  try {
    return await putBooking(api, slotId);
  } catch (error) {
    if (!nextSlotId || !isSlotUnavailable(error)) throw error;
    return bookFirstAvailableSlot(api, [nextSlotId, ...otherSlotIds]);
  }
}

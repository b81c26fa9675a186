import { deleteSlot, fetchSlots, postSlotRun } from '@/api/meetings';
import { upsertById } from '@/helpers/collections/upsertById';
import type { SlotRun } from '@/helpers/meetings/slotRun';
import type { MeetingSlot } from '@/helpers/meetings/slots';

import { createSlotsQuery } from './slotsQuery';
import type { MutationContext } from '../mutationDefinition';

export async function publishSlotRun(
  { api, updateQuery }: MutationContext,
  exhibitorId: string,
  run: SlotRun,
): Promise<MeetingSlot[]> {
  const publishedSlots = await postSlotRun(api, exhibitorId, run);
  await updateQuery(createSlotsQuery(api, exhibitorId), (slots = []) =>
    publishedSlots.reduce(upsertById, slots),
  );
  return publishedSlots;
}

/** Keeps `slot` if it has been booked since the last fetch, because deleting it would cancel that meeting. */
export async function deleteFreeSlot(
  { api, updateQuery }: MutationContext,
  slot: MeetingSlot,
): Promise<'deleted' | 'booked'> {
  const query = createSlotsQuery(api, slot.exhibitorId);
  const currentSlot = (await fetchSlots(api, slot.exhibitorId)).find(({ id }) => id === slot.id);
  if (currentSlot?.attendee) {
    await updateQuery(query, (slots = []) => upsertById(slots, currentSlot));
    return 'booked';
  }
  await deleteSlot(api, slot.id);
  await updateQuery(query, (slots) => slots?.filter(({ id }) => id !== slot.id));
  return 'deleted';
}

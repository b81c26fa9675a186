import type { MeetingSlot } from '@/helpers/meetings/slots';
import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchSlots(api: ApiClient, exhibitorId: string): Promise<MeetingSlot[]> {
  return (await api.get<MeetingSlot[]>(`/exhibitors/${exhibitorId}/meeting-slots`)).data;
}

export async function postSlotRun(
  api: ApiClient,
  exhibitorId: string,
  run: Schemas['MeetingSlotRunRequest'],
): Promise<MeetingSlot[]> {
  return (await api.post<MeetingSlot[]>(`/exhibitors/${exhibitorId}/meeting-slot-runs`, run)).data;
}

export async function deleteSlot(api: ApiClient, slotId: string): Promise<void> {
  await api.delete(`/meeting-slots/${slotId}`);
}

export async function putBooking(api: ApiClient, slotId: string): Promise<MeetingSlot> {
  return (await api.put<MeetingSlot>(`/meeting-slots/${slotId}/booking`)).data;
}

export async function deleteBooking(api: ApiClient, slotId: string): Promise<void> {
  await api.delete(`/meeting-slots/${slotId}/booking`);
}

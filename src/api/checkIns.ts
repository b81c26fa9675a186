import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function postCheckIn(
  api: ApiClient,
  request: Schemas['CheckInRequest'],
): Promise<Schemas['CheckIn']> {
  return (await api.post<Schemas['CheckIn']>('/checkins', request)).data;
}

export async function postDoorScan(
  api: ApiClient,
  request: Schemas['AttendanceRequest'],
): Promise<Schemas['DoorScan']> {
  return (await api.post<Schemas['DoorScan']>('/attendance', request)).data;
}

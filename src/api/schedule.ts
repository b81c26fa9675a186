import type { ScheduleItem } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchSchedule(api: ApiClient): Promise<ScheduleItem[]> {
  return (await api.get<ScheduleItem[]>('/schedule')).data;
}

export async function putStar(api: ApiClient, sessionId: string): Promise<ScheduleItem> {
  return (await api.put<ScheduleItem>(`/schedule/${sessionId}`)).data;
}

export async function deleteStar(api: ApiClient, sessionId: string): Promise<void> {
  await api.delete(`/schedule/${sessionId}`);
}

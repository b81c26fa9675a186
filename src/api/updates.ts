import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export type ContentChanges = Schemas['ContentChanges'];

export async function fetchContentChanges(
  api: ApiClient,
  eventId: string,
  since: number,
): Promise<ContentChanges> {
  return (await api.get<ContentChanges>('/sync', { params: { eventId, since } })).data;
}

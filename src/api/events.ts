import type { ContentKind, ContentList, Event } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchEvents(api: ApiClient): Promise<Event[]> {
  return (await api.get<Event[]>('/events')).data;
}

export async function fetchContentList<Kind extends ContentKind>(
  api: ApiClient,
  eventId: string,
  kind: Kind,
): Promise<ContentList<Kind>> {
  return (await api.get<ContentList<Kind>>(`/events/${eventId}/${kind}`)).data;
}

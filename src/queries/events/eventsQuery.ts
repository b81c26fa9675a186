import type { ApiClient } from '@/api/client';
import { fetchEvents } from '@/api/events';
import type { Event } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createEventsQuery(api: ApiClient): QueryDefinition<Event[]> {
  return defineQuery([USER_SCOPE, 'events'], () => fetchEvents(api));
}

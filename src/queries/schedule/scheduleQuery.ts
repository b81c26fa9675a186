import type { ApiClient } from '@/api/client';
import { fetchSchedule } from '@/api/schedule';
import type { ScheduleItem } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createScheduleQuery(api: ApiClient): QueryDefinition<ScheduleItem[]> {
  return defineQuery([USER_SCOPE, 'schedule'], () => fetchSchedule(api));
}

import type { ApiClient } from '@/api/client';
import { fetchAttendance } from '@/api/cpd';
import type { Attendance } from '@/helpers/cpd/cpdRecords';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createAttendanceQuery(api: ApiClient): QueryDefinition<Attendance[]> {
  return defineQuery([USER_SCOPE, 'attendance'], () => fetchAttendance(api));
}

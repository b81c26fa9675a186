import type { Attendance } from '@/helpers/cpd/cpdRecords';

import type { ApiClient } from './client';

export async function fetchAttendance(api: ApiClient): Promise<Attendance[]> {
  return (await api.get<Attendance[]>('/attendance')).data;
}

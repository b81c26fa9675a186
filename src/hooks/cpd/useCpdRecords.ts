import { combineLoadStates } from '@/helpers/async/combineLoadStates';
import { type Attendance, type CpdRecord, createCpdRecords } from '@/helpers/cpd/cpdRecords';
import { useEvent, useUserScope } from '@/providers/contexts';
import { createAttendanceQuery } from '@/queries/cpd/attendanceQuery';
import { enableRefetchOnMount } from '@/queries/enableRefetchOnMount';

import { useEvents } from '../events/useEvents';
import { useRegistrations } from '../registration/useRegistrations';
import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

/** Returns the user's attendance at the selected event. */
export function useAttendance(): Attendance[] {
  const event = useEvent();
  const { data } = useCachedList(createAttendanceQuery(useUserScope().api));
  return data.filter(({ eventId }) => eventId === event.id);
}

/** Returns the records of all events, refetched so that an export has an organiser's latest corrections. */
export function useCpdRecords(): QueryResult<CpdRecord[]> {
  const attendance = useCachedList(enableRefetchOnMount(createAttendanceQuery(useUserScope().api)));
  const events = useEvents();
  const registrations = useRegistrations();
  return {
    data: createCpdRecords(attendance.data, events.data, registrations.data),
    loadState: [attendance.loadState, events.loadState, registrations.loadState].reduce(combineLoadStates),
  };
}

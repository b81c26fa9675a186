import { deleteRegistration } from '@/api/registrations';
import { isMeeting } from '@/helpers/meetings/slots';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import type { Registration } from '@/types/api';

import type { UserScope } from './userScope';

/** The server also cancels the meetings that the user booked. As the user's own change, that needs no notice. */
export async function cancelRegistrationAndMeetings(
  { api, queryClient, updateQuery, changeTracker }: UserScope,
  { id, eventId }: Registration,
): Promise<Registration> {
  const query = createScheduleQuery(api);
  const meetingIds = (queryClient.getQueryData(query.queryKey) ?? [])
    .filter((item) => item.eventId === eventId && isMeeting(item) && !changeTracker.isAtOwnBooth(item))
    .map((item) => item.id);

  const registration = await deleteRegistration(api, id);
  await updateQuery(query, (items) => items?.filter((item) => !meetingIds.includes(item.id)));
  changeTracker.discardNotices(meetingIds);
  return registration;
}

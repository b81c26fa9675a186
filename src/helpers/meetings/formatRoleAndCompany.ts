import type { Schemas } from '@/types/api';

import { formatJobRole } from '../contacts/contactText';
import { joinDetails } from '../text/joinDetails';

export function formatRoleAndCompany(attendee: Schemas['MeetingAttendee']): string {
  return joinDetails(formatJobRole(attendee), attendee.company);
}

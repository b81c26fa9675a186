import { t } from '@/i18n';
import type { Schemas } from '@/types/api';

import { joinDetails } from '../text/joinDetails';

export function formatRoleAndCompany({ jobRole, company }: Schemas['MeetingAttendee']): string {
  return joinDetails(t(`registration.jobRoles.${jobRole}`), company);
}

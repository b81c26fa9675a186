import { t } from '@/i18n';
import type { Registration } from '@/types/api';

import { joinDetails } from '../text/joinDetails';

export function formatJobRole({ jobRole }: Pick<Registration, 'jobRole'>): string {
  return t(`registration.jobRoles.${jobRole}`);
}

/** `Dentist · Swan River Dental` */
export function formatRoleAndCompany(person: Pick<Registration, 'jobRole' | 'company'>): string {
  return joinDetails(formatJobRole(person), person.company);
}

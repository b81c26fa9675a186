import { z } from 'zod';

import { t } from '@/i18n';
import type { AustralianState, JobRole, Registration } from '@/types/api';

export const JOB_ROLES = [
  'dentist',
  'hygienist',
  'practiceManager',
  'technician',
  'student',
  'industry',
  'other',
] as const satisfies JobRole[];
export const STATES = [
  'ACT',
  'NSW',
  'NT',
  'QLD',
  'SA',
  'TAS',
  'VIC',
  'WA',
] as const satisfies AustralianState[];

/** Includes the Unicode hyphens and direction marks that a number copied from a contact card contains. */
const MOBILE_SEPARATORS = /[\s()\-\u2010-\u2015\u202a-\u202e]/g;
const MOBILE_PATTERN = /^(04|\+614)\d{8}$/;

/** Counts code points, as the server does; `max` would count UTF-16 units. */
function createTextSchema(requiredMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .refine(
      (text) => Array.from(text).length <= maxLength,
      t('registration.errors.tooLong', { count: maxLength }),
    );
}

export const registrationSchema = z.object({
  firstName: createTextSchema(t('registration.errors.firstName'), 60),
  lastName: createTextSchema(t('registration.errors.lastName'), 60),
  jobRole: z.enum(JOB_ROLES, t('registration.errors.jobRole')),
  state: z.enum(STATES, t('registration.errors.state')),
  company: createTextSchema(t('registration.errors.company'), 120),
  mobile: z
    .string()
    .refine(
      (mobile) => MOBILE_PATTERN.test(mobile.replace(MOBILE_SEPARATORS, '')),
      t('registration.errors.mobile'),
    ),
  cpdNumber: z
    .string()
    .trim()
    .regex(/^[a-z0-9]{0,30}$/i, t('registration.errors.cpdNumber')),
});

export type RegistrationValues = z.infer<typeof registrationSchema>;

/** Returns the form's values for `registration`, or an empty form without one. */
export function getInitialValues(registration: Registration | undefined): Partial<RegistrationValues> {
  return {
    firstName: registration?.firstName ?? '',
    lastName: registration?.lastName ?? '',
    jobRole: registration?.jobRole,
    state: registration?.state,
    company: registration?.company ?? '',
    mobile: registration?.mobile.replace(/^\+61(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3') ?? '',
    cpdNumber: registration?.cpdNumber ?? '',
  };
}

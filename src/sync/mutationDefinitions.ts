import { selfCheckInMutation } from '@/queries/checkIn/selfCheckInMutation';
import { contactMutation } from '@/queries/connections/contactMutation';
import { preferredMutation } from '@/queries/exhibitors/preferredMutation';
import { kioskScanMutation } from '@/queries/kiosk/kioskScanMutation';
import { contactRequestMutation } from '@/queries/leads/contactRequests';
import type { MutationDefinition } from '@/queries/mutationDefinition';
import { starMutation } from '@/queries/schedule/starMutation';
import { leadTimeMutation } from '@/queries/settings/leadTimeMutation';
import { voteMutation } from '@/queries/voting/voteMutation';

/** Every write that the queue can send. */
export const MUTATION_DEFINITIONS: MutationDefinition<unknown>[] = [
  contactMutation,
  contactRequestMutation,
  kioskScanMutation,
  leadTimeMutation,
  preferredMutation,
  selfCheckInMutation,
  starMutation,
  voteMutation,
];

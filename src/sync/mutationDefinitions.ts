import { CHECK_IN_MUTATIONS } from '@/queries/checkIn/checkInMutations';
import { CONNECTION_MUTATIONS } from '@/queries/connections/connectionMutations';
import { EXHIBITOR_MUTATIONS } from '@/queries/exhibitors/exhibitorMutations';
import type { MutationDefinition } from '@/queries/mutationDefinition';
import { starMutation } from '@/queries/schedule/starMutation';
import { leadTimeMutation } from '@/queries/settings/leadTimeMutation';

/** Every write that the queue can send. */
export const MUTATION_DEFINITIONS: MutationDefinition<unknown>[] = [
  starMutation,
  leadTimeMutation,
  ...CHECK_IN_MUTATIONS,
  ...CONNECTION_MUTATIONS,
  ...EXHIBITOR_MUTATIONS,
];

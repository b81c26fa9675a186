import type { MutationDefinition } from '@/queries/mutationDefinition';
import { starMutation } from '@/queries/schedule/starMutation';
import { leadTimeMutation } from '@/queries/settings/leadTimeMutation';

/** Every write that the queue can send. */
export const MUTATION_DEFINITIONS: MutationDefinition<unknown>[] = [starMutation, leadTimeMutation];

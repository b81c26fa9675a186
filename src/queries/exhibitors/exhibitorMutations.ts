import { preferredMutation } from './preferredMutation';
import type { MutationDefinition } from '../mutationDefinition';
import { voteMutation } from '../voting/voteMutation';

export const EXHIBITOR_MUTATIONS: MutationDefinition<unknown>[] = [preferredMutation, voteMutation];

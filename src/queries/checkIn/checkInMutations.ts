import type { MutationDefinition } from '../mutationDefinition';

export const CHECK_IN_MUTATIONS: MutationDefinition<unknown>[] = [];

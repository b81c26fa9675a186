import type { MutationDefinition } from '../mutationDefinition';

export const EXHIBITOR_MUTATIONS: MutationDefinition<unknown>[] = [];

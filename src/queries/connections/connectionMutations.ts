import type { MutationDefinition } from '../mutationDefinition';

export const CONNECTION_MUTATIONS: MutationDefinition<unknown>[] = [];

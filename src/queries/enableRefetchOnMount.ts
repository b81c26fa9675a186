import type { QueryDefinition } from './queryDefinition';

/** For data that can change without a live message. The cached data is shown during the fetch. */
export function enableRefetchOnMount<Data>(
  definition: QueryDefinition<Data>,
): QueryDefinition<Data> & { refetchOnMount: 'always' } {
  return { ...definition, refetchOnMount: 'always' };
}

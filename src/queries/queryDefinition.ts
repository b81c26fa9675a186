import { type DataTag, type QueryKey, queryOptions } from '@tanstack/react-query';

/** Queries whose key starts with this value are refetched at launch, on foreground and on reconnect. */
export const USER_SCOPE = 'user';
/** Queries whose key starts with this value hold an event's content lists. */
export const CONTENT_SCOPE = 'content';

/** Every query is persisted under its key, so a released key keeps its meaning. */
export interface QueryDefinition<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  queryFn: () => Promise<Data>;
}

export function defineQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): QueryDefinition<Data> {
  return { queryKey: queryOptions({ queryKey, queryFn }).queryKey, queryFn };
}

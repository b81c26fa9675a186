import type { QueryKey } from '@tanstack/react-query';

import type { ContentKind } from '@/types/api';

import { CONTENT_KINDS, createContentQuery } from './contentQuery';
import type { MutationContext } from '../mutationDefinition';

const CHECKPOINT_SCOPE = 'contentCheckpoint';

/**
 * States that a list was still current at `revision`. As a separate cache entry, it lets a sync advance
 * an unchanged list without writing that list to storage again.
 */
interface Checkpoint {
  eventId: string;
  kind: ContentKind;
  /** The checkpoint applies only to the list with this `revision`, so a lost write of a list is detected. */
  listRevision: number;
  revision: number;
  syncedAt: number;
}

/** Returns the latest revision at which the list is known to be current, or undefined when it is absent. */
export function getListRevision(
  { api, queryClient }: MutationContext,
  eventId: string,
  kind: ContentKind,
): number | undefined {
  const list = queryClient.getQueryData(createContentQuery(api, eventId, kind).queryKey);
  const checkpoint = queryClient.getQueryData<Checkpoint>(getCheckpointKey(eventId, kind));
  return list && checkpoint?.listRevision === list.revision ? checkpoint.revision : list?.revision;
}

/** Returns undefined when none of the event's lists is cached. */
export function getLowestRevision(context: MutationContext, eventId: string): number | undefined {
  const revisions = CONTENT_KINDS.flatMap((kind) => getListRevision(context, eventId, kind) ?? []);
  return revisions.length > 0 ? Math.min(...revisions) : undefined;
}

/** Stores the checkpoint and sets its list's "Last updated" to the current time. */
export function saveCheckpoint(context: MutationContext, values: Omit<Checkpoint, 'syncedAt'>): void {
  const checkpoint = { ...values, syncedAt: Date.now() };
  context.queryClient.setQueryData(getCheckpointKey(values.eventId, values.kind), checkpoint);
  applySyncTime(context, checkpoint);
}

export function removeCheckpoints({ queryClient }: MutationContext, eventId: string): void {
  queryClient.removeQueries({ queryKey: [CHECKPOINT_SCOPE, eventId] });
}

/** Sets each restored list's "Last updated" to the time of its last sync. */
export function restoreSyncTimes(context: MutationContext): void {
  for (const [, checkpoint] of context.queryClient.getQueriesData<Checkpoint>({
    queryKey: [CHECKPOINT_SCOPE],
  }))
    if (checkpoint) applySyncTime(context, checkpoint);
}

function applySyncTime(
  { api, queryClient }: MutationContext,
  { eventId, kind, listRevision, syncedAt }: Checkpoint,
): void {
  const { queryKey } = createContentQuery(api, eventId, kind);
  if (queryClient.getQueryData(queryKey)?.revision !== listRevision) return;
  // Unlike `setQueryData`, `setState` does not persist the list.
  queryClient.getQueryCache().find({ queryKey })?.setState({ dataUpdatedAt: syncedAt });
}

function getCheckpointKey(eventId: string, kind: ContentKind): QueryKey {
  return [CHECKPOINT_SCOPE, eventId, kind];
}

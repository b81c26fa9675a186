import { ApiError } from '@/api/errors';
import { type ContentChanges, fetchContentChanges } from '@/api/updates';
import { mergeItems } from '@/helpers/collections/mergeItems';
import { upsertById } from '@/helpers/collections/upsertById';
import { CONTENT_KINDS, createContentQuery } from '@/queries/content/contentQuery';
import {
  getListRevision,
  getLowestRevision,
  removeCheckpoints,
  saveCheckpoint,
} from '@/queries/content/contentRevisions';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import type { MutationContext } from '@/queries/mutationDefinition';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import type { ContentItems, ContentKind, Event } from '@/types/api';

import { alignSchedule } from './alignSchedule';
import type { ScheduleChangeTracker } from './ScheduleChangeTracker';

export interface SyncContext extends MutationContext {
  changeTracker: ScheduleChangeTracker;
}

/** Updates the event, its cached lists and its schedule items, and loads the lists that are absent. */
export async function syncContent(context: SyncContext, eventId: string): Promise<void> {
  try {
    await syncCachedLists(context, eventId);
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) {
      await loadLists(context, eventId, CONTENT_KINDS);
      removeCheckpoints(context, eventId);
    }
    // After a reload, the retry applies the new lists to the schedule.
    throw error;
  }
  const absentKinds = CONTENT_KINDS.filter((kind) => getListRevision(context, eventId, kind) === undefined);
  await loadLists(context, eventId, absentKinds);
}

async function syncCachedLists(context: SyncContext, eventId: string): Promise<void> {
  const { api, queryClient, changeTracker } = context;
  const since = getLowestRevision(context, eventId);
  if (since === undefined) return;
  const itemsAtRequest = queryClient.getQueryData(createScheduleQuery(api).queryKey) ?? [];
  const missingItems = changeTracker.listMissingItems().filter((item) => item.eventId === eventId);

  const changes = await fetchContentChanges(api, eventId, since);

  // A list that was loaded during the request can be newer than `changes`, or older than `since`.
  const kinds = CONTENT_KINDS.filter((kind) => {
    const revision = getListRevision(context, eventId, kind);
    return revision !== undefined && revision >= since && revision <= changes.revision;
  });
  // All updates start before any is awaited, so a failed write to storage withholds none from the screens.
  const updates = [
    updateEvent(context, changes.event),
    ...kinds.map((kind) => updateList(context, kind, changes)),
  ];
  if (kinds.includes('sessions')) {
    const sessions = listMergedItems(context, 'sessions', changes);
    const exhibitors = kinds.includes('exhibitors') ? listMergedItems(context, 'exhibitors', changes) : [];
    changeTracker.resolveMissingItems(missingItems, sessions);
    updates.push(
      alignSchedule(context, {
        itemsAtRequest: itemsAtRequest.filter((item) => item.eventId === eventId),
        sources: { sessions, exhibitors },
        onDeletion: (item) => changeTracker.reportDeletion(item),
      }),
    );
  }
  await Promise.all(updates);
}

function listMergedItems<Kind extends ContentKind>(
  { api, queryClient }: MutationContext,
  kind: Kind,
  changes: ContentChanges,
): ContentItems[Kind][] {
  const changedItems: { [Key in ContentKind]: ContentItems[Key][] } = changes;
  const list = queryClient.getQueryData(createContentQuery(api, changes.event.id, kind).queryKey);
  return mergeItems(list?.items ?? [], changedItems[kind], changes.deletedIds);
}

async function updateList(
  context: MutationContext,
  kind: ContentKind,
  changes: ContentChanges,
): Promise<void> {
  const { event, revision } = changes;
  const query = createContentQuery(context.api, event.id, kind);
  const cachedList = context.queryClient.getQueryData(query.queryKey);
  const items = listMergedItems(context, kind, changes);
  const list = items === cachedList?.items ? cachedList : { revision, items };

  if (list !== cachedList) await context.updateQuery(query, () => list);
  saveCheckpoint(context, { eventId: event.id, kind, listRevision: list.revision, revision });
}

async function updateEvent({ api, queryClient, updateQuery }: MutationContext, event: Event): Promise<void> {
  const query = createEventsQuery(api);
  const cachedEvent = queryClient.getQueryData(query.queryKey)?.find(({ id }) => id === event.id);
  if (cachedEvent && cachedEvent.revision < event.revision)
    await updateQuery(query, (events) => events && upsertById(events, event));
}

async function loadLists(
  { api, queryClient }: MutationContext,
  eventId: string,
  kinds: ContentKind[],
): Promise<void> {
  await Promise.all(
    kinds.map((kind) => queryClient.fetchQuery({ ...createContentQuery(api, eventId, kind), staleTime: 0 })),
  );
}

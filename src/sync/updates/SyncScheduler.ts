import { hashKey, isCancelledError, type QueryKey } from '@tanstack/react-query';

import { ApiError, isRejection } from '@/api/errors';
import { RetryLoop } from '@/helpers/async/RetryLoop';
import { hasEnded } from '@/helpers/time/timeRange';
import { getLowestRevision } from '@/queries/content/contentRevisions';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import { listCachedOwnEvents } from '@/queries/events/ownEvents';
import { onQuerySuccess } from '@/queries/onQuerySuccess';
import { CONTENT_SCOPE, USER_SCOPE } from '@/queries/queryDefinition';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import type { SelectedEventStore } from '@/stores/selectedEventStore';
import type { Unsubscribe } from '@/types/device';

import { syncContent, type SyncContext } from './syncContent';

/**
 * Collects what is stale and fetches it in one run: the user's data first, then content. Anything that is
 * marked several times before a run costs one request, and only what failed is retried.
 */
export class SyncScheduler {
  private readonly staleQueryKeys = new Map<string, QueryKey>();
  /** The revision that each stale event must reach; Infinity when it is unknown. */
  private readonly targetRevisions = new Map<string, number>();
  private readonly loop: RetryLoop;
  private readonly subscriptions: Unsubscribe[];
  private scheduledRun: { startsAt: number; timer: ReturnType<typeof setTimeout> } | undefined;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly selectedEventStore: SelectedEventStore,
    onError: (error: unknown) => void,
  ) {
    const { api, queryClient } = context;
    this.loop = new RetryLoop(() => this.fetchStaleData(), onError);
    // A sync follows each fetch of the schedule or a list, so pull to refresh on either updates both.
    this.subscriptions = [
      onQuerySuccess(queryClient, createScheduleQuery(api).queryKey, ({ isFetched }) => {
        if (isFetched) this.syncEvents(this.listRelevantEventIds());
      }),
      onQuerySuccess(queryClient, [CONTENT_SCOPE], ({ isFetched, queryKey: [, eventId] }) => {
        if (isFetched) this.syncEvents([String(eventId)]);
      }),
      selectedEventStore.subscribe(({ eventId }, previous) => {
        if (eventId && eventId !== previous.eventId) this.syncEvents([eventId]);
      }),
    ];
  }

  /** Marks the queries whose key starts with `keyPrefix`. */
  markQueriesStale(keyPrefix: QueryKey): void {
    for (const { queryHash, queryKey } of this.context.queryClient
      .getQueryCache()
      .findAll({ queryKey: keyPrefix }))
      this.staleQueryKeys.set(queryHash, queryKey);
  }

  /** A change to an event that the user is neither viewing nor planning to attend costs no request. */
  markEventStale(eventId: string, revision = Infinity): void {
    const { api, queryClient } = this.context;
    const { queryKey } = createEventsQuery(api);
    if (!this.isListed(eventId)) this.markEventListStale();
    else if (this.listRelevantEventIds().includes(eventId)) this.raiseTargetRevision(eventId, revision);
    else void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  scheduleFullSync(delayMs: number): void {
    this.markQueriesStale([USER_SCOPE]);
    for (const eventId of this.listRelevantEventIds()) this.raiseTargetRevision(eventId, Infinity);
    this.scheduleRun(delayMs);
  }

  /** Starts a run after at most `delayMs`, whatever the backoff. */
  scheduleRun(delayMs: number): void {
    const startsAt = Date.now() + delayMs;
    if (this.scheduledRun && this.scheduledRun.startsAt <= startsAt) return;
    clearTimeout(this.scheduledRun?.timer);
    const timer = setTimeout(() => {
      this.scheduledRun = undefined;
      this.loop.requestImmediateRun();
    }, delayMs);
    this.scheduledRun = { startsAt, timer };
  }

  stopScheduler(): void {
    this.isStopped = true;
    clearTimeout(this.scheduledRun?.timer);
    this.loop.stopLoop();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns the selected event, the user's own events, and each event with a future or missing schedule item. */
  private listRelevantEventIds(): string[] {
    const { api, queryClient, changeTracker } = this.context;
    const now = new Date();
    const items = queryClient.getQueryData(createScheduleQuery(api).queryKey) ?? [];
    const sources = [
      this.selectedEventStore.getState(),
      ...listCachedOwnEvents(this.context).map(({ id }) => ({ eventId: id })),
      ...items.filter((item) => !hasEnded(item, now)),
      ...changeTracker.listMissingItems(),
    ];
    return [...new Set(sources.flatMap(({ eventId }) => eventId ?? []))];
  }

  private isListed(eventId: string): boolean {
    const { api, queryClient } = this.context;
    return (
      queryClient.getQueryData(createEventsQuery(api).queryKey)?.some(({ id }) => id === eventId) ?? false
    );
  }

  /** Publishing or unpublishing an event also adds or removes its schedule items. */
  private markEventListStale(): void {
    this.markQueriesStale(createEventsQuery(this.context.api).queryKey);
    this.markQueriesStale(createScheduleQuery(this.context.api).queryKey);
  }

  private raiseTargetRevision(eventId: string, revision: number): void {
    this.targetRevisions.set(eventId, Math.max(revision, this.targetRevisions.get(eventId) ?? 0));
  }

  private syncEvents(eventIds: string[]): void {
    for (const eventId of eventIds) this.raiseTargetRevision(eventId, Infinity);
    this.loop.requestRun();
  }

  private async fetchStaleData(): Promise<void> {
    const queryResults = await Promise.allSettled(
      [...this.staleQueryKeys.values()].map((queryKey) => this.refetchQuery(queryKey)),
    );
    if (this.isStopped) return;
    const eventResults = await Promise.allSettled(
      [...this.targetRevisions].map(([eventId, revision]) => this.syncEvent(eventId, revision)),
    );
    const failure = [...queryResults, ...eventResults].find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Restarts a fetch in progress, whose response may predate the change. An unobserved query only becomes stale. */
  private async refetchQuery(queryKey: QueryKey): Promise<void> {
    this.staleQueryKeys.delete(hashKey(queryKey));
    try {
      await this.context.queryClient.invalidateQueries({ queryKey, exact: true }, { throwOnError: true });
    } catch (error) {
      if (isRejection(error) || isCancelledError(error)) return;
      this.staleQueryKeys.set(hashKey(queryKey), queryKey);
      throw error;
    }
  }

  private async syncEvent(eventId: string, targetRevision: number): Promise<void> {
    this.targetRevisions.delete(eventId);
    if ((getLowestRevision(this.context, eventId) ?? -1) >= targetRevision) return;
    try {
      await syncContent(this.context, eventId);
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return this.handleUnpublishedEvent(eventId);
      this.raiseTargetRevision(eventId, Infinity);
      throw error;
    }
  }

  private async handleUnpublishedEvent(eventId: string): Promise<void> {
    const { api, changeTracker } = this.context;
    changeTracker.discardMissingItems((item) => item.eventId === eventId);
    // Without its event, a schedule item has neither a screen nor a reminder.
    if (this.isListed(eventId)) await this.refetchQuery(createEventsQuery(api).queryKey);
  }
}

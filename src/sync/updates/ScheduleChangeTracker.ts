import { applyPendingStars, listStarredEventIds } from '@/helpers/schedule/pendingStars';
import { getItemKey } from '@/helpers/schedule/scheduleItems';
import { detectItemChange, isAttendable, type ScheduleChange } from '@/helpers/updates/scheduleChanges';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import { createContentQuery } from '@/queries/content/contentQuery';
import { filterMutations, type MutationContext } from '@/queries/mutationDefinition';
import { onQuerySuccess } from '@/queries/onQuerySuccess';
import { CONTENT_SCOPE } from '@/queries/queryDefinition';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { starMutation } from '@/queries/schedule/starMutation';
import type { QueueStore } from '@/stores/queueStore';
import type { ScheduleChangeState, ScheduleChangeStore } from '@/stores/scheduleChangeStore';
import type { ScheduleItem, Session } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

/**
 * Finds the changes that need a notice by comparing each version of the schedule with the one before.
 * Messages play no part, so a change has one notice however many channels report it.
 */
export class ScheduleChangeTracker {
  private itemsByKey: Map<string, ScheduleItem> | undefined;
  private isStopped = false;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly context: MutationContext,
    private readonly queueStore: QueueStore,
    readonly store: ScheduleChangeStore,
  ) {
    this.itemsByKey = this.readItems();
    this.subscriptions = [
      onQuerySuccess(context.queryClient, createScheduleQuery(context.api).queryKey, (success) =>
        this.compareItems(success),
      ),
      onQuerySuccess(context.queryClient, [CONTENT_SCOPE], () => this.compareItems({ isFetched: false })),
      queueStore.subscribe(() => this.compareItems({ isFetched: false })),
    ];
  }

  listMissingItems(): ScheduleItem[] {
    return this.store.getState().missingItems;
  }

  /** A missing star whose session is still in `sessions` was removed on another phone, and needs no notice. */
  resolveMissingItems(items: ScheduleItem[], sessions: Session[]): void {
    for (const item of items) {
      const exists =
        this.itemsByKey?.has(getItemKey(item)) || sessions.some(({ id }) => id === item.sessionId);
      if (!exists) this.addChange({ kind: 'deleted', item });
    }
    this.discardMissingItems((item) => items.includes(item));
  }

  discardMissingItems(isDiscarded: (item: ScheduleItem) => boolean): void {
    const items = this.listMissingItems();
    if (items.some(isDiscarded)) this.setState({ missingItems: items.filter((item) => !isDiscarded(item)) });
  }

  /** Call before removing the item of a deleted session from the cached schedule. */
  reportDeletion(item: ScheduleItem): void {
    if (this.itemsByKey?.has(getItemKey(item)) && isAttendable(item, new Date()))
      this.addChange({ kind: 'deleted', item });
  }

  dismissChanges(dismissed: ScheduleChange[]): void {
    this.setState({ changes: this.store.getState().changes.filter((change) => !dismissed.includes(change)) });
  }

  /** A fetch that ends before a cancellation's response makes the cancellation look like the other party's. */
  discardNotices(itemIds: string[]): void {
    this.discardMissingItems(({ id }) => itemIds.includes(id));
    this.dismissChanges(this.store.getState().changes.filter(({ item }) => itemIds.includes(item.id)));
  }

  isAtOwnBooth({ exhibitorId }: ScheduleItem): boolean {
    const { api, queryClient } = this.context;
    const roles = queryClient.getQueryData(createCurrentUserQuery(api).queryKey)?.roles ?? [];
    return exhibitorId !== null && roles.some((role) => role.exhibitorId === exhibitorId);
  }

  /** Stops all writes to storage, including those of a sync that is still in progress. */
  stopTracking(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns the schedule as the user sees it, with unsent stars applied. */
  private readItems(): Map<string, ScheduleItem> | undefined {
    const { api, queryClient } = this.context;
    const storedItems = queryClient.getQueryData(createScheduleQuery(api).queryKey);
    if (!storedItems) return undefined;
    const changes = filterMutations(this.queueStore.getState().pending, starMutation).map(
      ({ payload }) => payload,
    );
    const sessions = listStarredEventIds(changes).flatMap(
      (eventId) =>
        queryClient.getQueryData(createContentQuery(api, eventId, 'sessions').queryKey)?.items ?? [],
    );
    const items = applyPendingStars(storedItems, changes, sessions);
    return new Map(items.map((item) => [getItemKey(item), item]));
  }

  /** An item that is added or removed without a fetch is the user's own change. */
  private compareItems({ isFetched }: { isFetched: boolean }): void {
    const now = new Date();
    const previousItems = this.itemsByKey;
    const items = this.readItems();
    this.itemsByKey = items;
    if (!previousItems || !items) return;

    for (const [key, item] of items) {
      const previousItem = previousItems.get(key);
      const change = previousItem && detectItemChange(previousItem, item, now);
      if (change) this.addChange(change);
      if (!previousItem && isFetched && this.isAtOwnBooth(item) && isAttendable(item, now))
        this.addChange({ kind: 'booked', item });
    }
    for (const [key, item] of previousItems) {
      if (items.has(key)) continue;
      this.removeObsoleteChange(key);
      if (isFetched && isAttendable(item, now))
        this.setState({ missingItems: [...this.listMissingItems(), item] });
    }
  }

  /** Once an item has left the schedule, only its deletion needs a notice. */
  private removeObsoleteChange(itemKey: string): void {
    const change = this.store.getState().changes.find(({ item }) => getItemKey(item) === itemKey);
    if (change && change.kind !== 'deleted') this.dismissChanges([change]);
  }

  /** Replaces an earlier change to the same item. */
  private addChange(change: ScheduleChange): void {
    const key = getItemKey(change.item);
    const otherChanges = this.store.getState().changes.filter(({ item }) => getItemKey(item) !== key);
    this.setState({ changes: [...otherChanges, change] });
  }

  private setState(state: Partial<ScheduleChangeState>): void {
    if (!this.isStopped) this.store.setState(state);
  }
}

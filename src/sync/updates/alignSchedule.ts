import { shallow as isShallowEqual } from 'zustand/shallow';

import { mergeItems } from '@/helpers/collections/mergeItems';
import { applyScheduleSources, type ScheduleSources } from '@/helpers/updates/scheduleChanges';
import type { MutationContext } from '@/queries/mutationDefinition';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import type { ScheduleItem } from '@/types/api';

interface AlignmentOptions {
  sources: ScheduleSources;
  /** The event's items when `sources` were requested. An item that has changed since may be newer. */
  itemsAtRequest: ScheduleItem[];
  onDeletion: (item: ScheduleItem) => void;
}

/** Copies the details of synced sessions and exhibitors to the cached schedule, with no request. */
export async function alignSchedule(
  { api, queryClient, updateQuery }: MutationContext,
  { sources, itemsAtRequest, onDeletion }: AlignmentOptions,
): Promise<void> {
  const query = createScheduleQuery(api);
  const changedItems: ScheduleItem[] = [];
  const deletedIds: string[] = [];

  for (const item of queryClient.getQueryData(query.queryKey) ?? []) {
    if (!itemsAtRequest.some((other) => other.id === item.id && isShallowEqual(other, item))) continue;
    const alignedItem = applyScheduleSources(item, sources);
    if (!alignedItem) {
      deletedIds.push(item.id);
      onDeletion(item);
    } else if (!isShallowEqual(alignedItem, item)) {
      changedItems.push(alignedItem);
    }
  }

  if (changedItems.length > 0 || deletedIds.length > 0)
    await updateQuery(query, (items) => items && mergeItems(items, changedItems, deletedIds));
}

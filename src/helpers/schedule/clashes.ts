import type { ScheduleItem } from '@/types/api';

import { isOverlapping, sortByStartTime, type TimeRange } from '../time/timeRange';

/** Returns the items that overlap `range` and are not cancelled. */
export function findOverlappingItems(items: ScheduleItem[], range: TimeRange): ScheduleItem[] {
  return items.filter((item) => item.status === 'scheduled' && isOverlapping(item, range));
}

export function findClashingItemIds(items: ScheduleItem[]): Set<string> {
  const clashingIds = new Set<string>();
  // In start order, an item overlaps an earlier one exactly when it overlaps the one that ends last.
  let lastEndingItem: ScheduleItem | undefined;
  for (const item of sortByStartTime(items.filter(({ status }) => status === 'scheduled'))) {
    if (lastEndingItem && isOverlapping(lastEndingItem, item)) {
      clashingIds.add(lastEndingItem.id).add(item.id);
    }
    if (!lastEndingItem || Date.parse(item.endsAt) > Date.parse(lastEndingItem.endsAt)) {
      lastEndingItem = item;
    }
  }
  return clashingIds;
}

import type { ScheduleItem, Session } from '@/types/api';

import { applyStarChange, type StarChange } from './scheduleItems';
import { applyScheduleSources } from '../updates/scheduleChanges';

export function listStarredEventIds(changes: StarChange[]): string[] {
  return [...new Set(changes.flatMap(({ item }) => item?.eventId ?? []))];
}

/** A session can move while its star is queued, so the star takes its details from `sessions`. */
export function applyPendingStars(
  storedItems: ScheduleItem[],
  changes: StarChange[],
  sessions: Session[],
): ScheduleItem[] {
  return changes
    .map(({ sessionId, item }) => ({
      sessionId,
      item: item && (applyScheduleSources(item, { sessions, exhibitors: [] }) ?? item),
    }))
    .reduce(applyStarChange, storedItems);
}

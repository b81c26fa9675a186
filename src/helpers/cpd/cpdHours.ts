import type { ScheduleItem, Session } from '@/types/api';

import { type Attendance, CPD_CATEGORIES, type CpdCategory, type CpdRecord } from './cpdRecords';
import { hasEnded } from '../time/timeRange';

export interface CategoryTotal {
  category: CpdCategory;
  hours: number;
}

/** Hours are multiples of 0.25, so their floating-point sum is exact. */
export function sumHours(items: { cpdHours: number }[]): number {
  return items.reduce((sum, { cpdHours }) => sum + cpdHours, 0);
}

export function sumCategoryHours(records: CpdRecord[], category: CpdCategory): number {
  return sumHours(records.filter((record) => record.category === category));
}

/** Omits a category that has no hours. */
export function listCategoryTotals(records: CpdRecord[]): CategoryTotal[] {
  const totals = CPD_CATEGORIES.map((category) => ({ category, hours: sumCategoryHours(records, category) }));
  return totals.filter(({ hours }) => hours > 0);
}

/** Returns the hours that the user can still earn from their starred sessions. */
export function sumPlannedHours(
  sessions: Session[],
  scheduleItems: ScheduleItem[],
  attendance: Attendance[],
  now: Date,
): number {
  const plannedIds = new Set(scheduleItems.map(({ sessionId }) => sessionId));
  for (const { sessionId } of attendance) plannedIds.delete(sessionId);
  return sumHours(
    sessions.filter(
      (session) => plannedIds.has(session.id) && session.status === 'scheduled' && !hasEnded(session, now),
    ),
  );
}

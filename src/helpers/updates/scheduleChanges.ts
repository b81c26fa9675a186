import type { Exhibitor, ScheduleItem, Session } from '@/types/api';

import { formatBooth } from '../exhibitors/formatBooth';
import { hasEnded } from '../time/timeRange';

/** A change to a schedule item that the user did not make. It is stored, so `kind` keeps its values. */
export interface ScheduleChange {
  /** A `cancelled` session stays in the schedule. A `deleted` session or meeting has left it. */
  kind: 'moved' | 'cancelled' | 'reinstated' | 'deleted' | 'booked';
  item: ScheduleItem;
  previousItem?: ScheduleItem;
}

/** The complete lists of one event, from which its schedule items take their details. */
export interface ScheduleSources {
  sessions: Session[];
  exhibitors: Exhibitor[];
}

/** Returns `item` with the details of its session or exhibitor, or null when its session is deleted. */
export function applyScheduleSources(
  item: ScheduleItem,
  { sessions, exhibitors }: ScheduleSources,
): ScheduleItem | null {
  if (item.sessionId === null) {
    const exhibitor = exhibitors.find(({ id }) => id === item.exhibitorId);
    return exhibitor ? { ...item, location: formatBooth(exhibitor) } : item;
  }
  const session = sessions.find(({ id }) => id === item.sessionId);
  if (!session) return null;
  const { title, room, startsAt, endsAt, status } = session;
  return { ...item, title, location: room, startsAt, endsAt, status };
}

export function isAttendable(item: ScheduleItem, now: Date): boolean {
  return item.status === 'scheduled' && !hasEnded(item, now);
}

/** Returns null when the time, location and status are unchanged, or neither version can be attended. */
export function detectItemChange(
  previousItem: ScheduleItem,
  item: ScheduleItem,
  now: Date,
): ScheduleChange | null {
  if (!isAttendable(previousItem, now) && !isAttendable(item, now)) return null;
  if (item.status !== previousItem.status)
    return { kind: item.status === 'cancelled' ? 'cancelled' : 'reinstated', item };

  const isMoved =
    !isSameInstant(item.startsAt, previousItem.startsAt) ||
    !isSameInstant(item.endsAt, previousItem.endsAt) ||
    item.location !== previousItem.location;
  return isMoved ? { kind: 'moved', item, previousItem } : null;
}

function isSameInstant(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

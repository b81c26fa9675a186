import { MS_PER_MINUTE } from '@/constants/time';
import type { Exhibitor, ScheduleItem, Schemas } from '@/types/api';

import { formatBooth } from '../exhibitors/formatBooth';
import { getLocalDate, type TimeZone, toLocalTime } from '../time/eventTime';
import { hasStarted, sortByStartTime, type TimeRange } from '../time/timeRange';

export type MeetingSlot = Schemas['MeetingSlot'];

/** A booked slot as one of its parties sees it. */
export interface Meeting extends TimeRange {
  /** The id of the slot. */
  id: string;
  exhibitorId: string;
  /** The name of the other party. */
  title: string;
}

/** A period that attendees can book, with one slot for each representative who is free then. */
export interface BookableTime extends TimeRange {
  slotIds: [string, ...string[]];
}

export interface DayPartGroup {
  dayPart: 'morning' | 'afternoon';
  times: BookableTime[];
}

export function isMeeting(item: ScheduleItem): item is ScheduleItem & Meeting {
  return item.exhibitorId !== null;
}

/** `isAvailable` describes the time of the last fetch, and the slot can have started since. */
export function isBookable(slot: MeetingSlot, now: Date): boolean {
  return slot.isAvailable && !hasStarted(slot, now);
}

export function getLengthMinutes({ startsAt, endsAt }: TimeRange): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MS_PER_MINUTE);
}

/** Returns each bookable period once, by start time. */
export function listBookableTimes(slots: MeetingSlot[], now: Date): BookableTime[] {
  const timesByPeriod = new Map<string, BookableTime>();
  for (const { id, startsAt, endsAt } of slots.filter((slot) => isBookable(slot, now))) {
    const period = `${startsAt}/${endsAt}`;
    const time = timesByPeriod.get(period);
    if (time) time.slotIds.push(id);
    else timesByPeriod.set(period, { startsAt, endsAt, slotIds: [id] });
  }
  return sortByStartTime([...timesByPeriod.values()]);
}

export function filterByDate<Item extends TimeRange>(zone: TimeZone, items: Item[], date: string): Item[] {
  return items.filter(({ startsAt }) => getLocalDate(zone, startsAt) === date);
}

/** Omits a group that has no times. */
export function groupByDayPart(zone: TimeZone, times: BookableTime[]): DayPartGroup[] {
  const isMorning = ({ startsAt }: BookableTime): boolean => toLocalTime(zone, startsAt).hour() < 12;
  const groups: DayPartGroup[] = [
    { dayPart: 'morning', times: times.filter(isMorning) },
    { dayPart: 'afternoon', times: times.filter((time) => !isMorning(time)) },
  ];
  return groups.filter((group) => group.times.length > 0);
}

/** Returns the item that `GET /schedule` lists for the attendee who booked `slot`. */
export function createMeetingItem(
  { id, startsAt, endsAt }: TimeRange & { id: string },
  exhibitor: Exhibitor,
  userId: string,
  now: Date,
): ScheduleItem {
  return {
    id,
    userId,
    eventId: exhibitor.eventId,
    sessionId: null,
    exhibitorId: exhibitor.id,
    title: exhibitor.name,
    location: formatBooth(exhibitor),
    startsAt,
    endsAt,
    status: 'scheduled',
    createdAt: now.toISOString(),
  };
}

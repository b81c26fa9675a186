import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { MS_PER_MINUTE } from '@/constants/time';
import type { Event } from '@/types/api';

// dayjs's timezone plugin depends on parts of Intl that are unreliable on Hermes; the server sends the offsets.
dayjs.extend(utc);

/** An RFC 3339 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export type TimeZone = Pick<Event, 'utcOffsets'>;

export function getOffsetMinutes({ utcOffsets }: TimeZone, instant: Instant): number {
  const time = new Date(instant).getTime();
  const period = utcOffsets.findLast(({ startsAt }) => Date.parse(startsAt) <= time) ?? utcOffsets[0];
  return period?.offsetMinutes ?? 0;
}

/** Returns the phone's zone as it is at `instant`, for screens that belong to no event. */
export function getDeviceZone(instant: Instant): TimeZone {
  const date = new Date(instant);
  return { utcOffsets: [{ startsAt: date.toISOString(), offsetMinutes: -date.getTimezoneOffset() }] };
}

/** Returns a value whose fields are the wall-clock time in `zone`. Use it to format, not to compare. */
export function toLocalTime(zone: TimeZone, instant: Instant): Dayjs {
  return dayjs.utc(new Date(instant).getTime() + getOffsetMinutes(zone, instant) * MS_PER_MINUTE);
}

/** Returns the date in `zone` as `YYYY-MM-DD`. */
export function getLocalDate(zone: TimeZone, instant: Instant): string {
  return toIsoDate(toLocalTime(zone, instant));
}

export function parseDate(isoDate: string): Dayjs {
  return dayjs.utc(isoDate);
}

export function addDays(isoDate: string, dayCount: number): string {
  return toIsoDate(parseDate(isoDate).add(dayCount, 'day'));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'day');
}

function toIsoDate(time: Dayjs): string {
  return time.toISOString().slice(0, 10);
}

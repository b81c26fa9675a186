import { MS_PER_MINUTE } from '@/constants/time';

import { getOffsetMinutes, parseDate, type TimeZone } from './eventTime';

/** Returns the instant at which the wall-clock time in `zone` is `minuteOfDay` on `isoDate`. */
export function toInstant(zone: TimeZone, isoDate: string, minuteOfDay: number): Date {
  const wallClockTime = parseDate(isoDate).valueOf() + minuteOfDay * MS_PER_MINUTE;
  // The offset depends on the result, so a first estimate selects it on the day that it changes.
  const estimate = wallClockTime - getOffsetMinutes(zone, wallClockTime) * MS_PER_MINUTE;
  return new Date(wallClockTime - getOffsetMinutes(zone, estimate) * MS_PER_MINUTE);
}

import { t } from '@/i18n';
import type { Event } from '@/types/api';

import {
  getDeviceZone,
  getLocalDate,
  getOffsetMinutes,
  type Instant,
  parseDate,
  type TimeZone,
  toLocalTime,
} from './eventTime';
import type { TimeRange } from './timeRange';
import { joinDetails } from '../text/joinDetails';

/** `9:30 am` */
export function formatTime(zone: TimeZone, instant: Instant): string {
  return toLocalTime(zone, instant).format('h:mm a');
}

/** `10:00 – 11:00 am`, or `11:30 am – 1:00 pm` */
export function formatTimeRange(zone: TimeZone, { startsAt, endsAt }: TimeRange): string {
  const start = toLocalTime(zone, startsAt);
  const hasSameMeridiem = start.format('a') === toLocalTime(zone, endsAt).format('a');
  return `${start.format(hasSameMeridiem ? 'h:mm' : 'h:mm a')} – ${formatTime(zone, endsAt)}`;
}

/** `Thu 18 March` */
export function formatDay(zone: TimeZone, instant: Instant): string {
  return toLocalTime(zone, instant).format('ddd D MMMM');
}

/** `Thu 18` */
export function formatShortDate(isoDate: string): string {
  return parseDate(isoDate).format('ddd D');
}

/** `Thu 18 March, 9:30 am` */
export function formatDayAndTime(zone: TimeZone, instant: Instant): string {
  return `${formatDay(zone, instant)}, ${formatTime(zone, instant)}`;
}

/** `9:30 am` on the day of `reference`; `18 Mar, 9:30 am` on any other day. */
export function formatRelativeToDay(zone: TimeZone, instant: Instant, reference: Instant): string {
  const isSameDay = getLocalDate(zone, instant) === getLocalDate(zone, reference);
  return toLocalTime(zone, instant).format(isSameDay ? 'h:mm a' : 'D MMM, h:mm a');
}

/** `Sydney time`, or null when the phone has the event's offset at `instant`. */
export function formatZoneLabel(event: Event, instant: Instant): string | null {
  const isSameOffset = getOffsetMinutes(event, instant) === getOffsetMinutes(getDeviceZone(instant), instant);
  return isSameOffset ? null : t('common.zoneLabel', { city: event.city });
}

/** `9:30 am Sydney time`, or `timeText` alone when the phone has the event's offset at `instant`. */
export function appendZoneLabel(timeText: string, event: Event, instant: Instant): string {
  const label = formatZoneLabel(event, instant);
  return label ? `${timeText} ${label}` : timeText;
}

/** `Today · Thu 18 March · Sydney time`; the first and last parts appear only where they apply. */
export function formatDayHeading(event: Event, instant: Instant, now: Date): string {
  const isToday = getLocalDate(event, instant) === getLocalDate(event, now);
  return joinDetails(
    isToday && t('common.today'),
    formatDay(event, instant),
    formatZoneLabel(event, instant),
  );
}

/** `18 – 20 March`, with the year when it is not the current one. */
export function formatEventDates(event: Event, now: Date): string {
  const start = parseDate(event.startDate);
  const end = parseDate(event.endDate);
  const endText = end.format(end.year() === toLocalTime(event, now).year() ? 'D MMMM' : 'D MMMM YYYY');
  if (event.startDate === event.endDate) return endText;
  return `${start.format(start.month() === end.month() ? 'D' : 'D MMMM')} – ${endText}`;
}

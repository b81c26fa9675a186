import dayjs, { extend } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { readSeedFile, type SeedRows } from './readSeedFile';
import { TEST_STAFF } from './testLogins';

extend(utc);
extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

type SeedEvent = SeedRows['events'];
export type ImportRow = Record<string, string>;

/** Returns the date of the event's day `dayNumber`, which counts from 1. */
function getEventDate(event: SeedEvent, dayNumber: number, now: Date): string {
  const today = dayjs.utc(dayjs(now).tz(event.timezone).format(DATE_FORMAT));
  return today.add(Number(event.start_offset_days) + dayNumber - 1, 'day').format(DATE_FORMAT);
}

export function createEventRow(event: SeedEvent, now: Date): ImportRow {
  const startDate = getEventDate(event, 1, now);
  const endDate = getEventDate(event, Number(event.day_count), now);
  return {
    ...event,
    start_date: startDate,
    end_date: endDate,
    voting_opens_at: `${startDate} 09:00`,
    voting_closes_at: `${endDate} 14:00`,
  };
}

/**
 * Returns the rows of each import kind, with each kind after those that it refers to.
 * The events share one program; a shorter event takes its first days.
 */
export function createContentRows(
  event: SeedEvent,
  imageFileNames: Map<string, string>,
  now: Date,
): Record<string, ImportRow[]> {
  const getImageFileName = (name: string): string => imageFileNames.get(name) ?? '';
  const sessions = readSeedFile('sessions').filter(({ day }) => Number(day) <= Number(event.day_count));

  return {
    speakers: readSeedFile('speakers').map((row) => ({ ...row, photo: getImageFileName(row.name) })),
    sessions: sessions.map((row) => ({ ...row, date: getEventDate(event, Number(row.day), now) })),
    exhibitors: readSeedFile('exhibitors').map((row) => ({ ...row, logo: getImageFileName(row.name) })),
    sponsors: readSeedFile('sponsors').map((row) => ({ ...row, logo: getImageFileName(row.name) })),
    staff: TEST_STAFF,
  };
}

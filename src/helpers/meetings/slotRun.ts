import { MS_PER_MINUTE } from '@/constants/time';
import { t } from '@/i18n';
import type { Schemas } from '@/types/api';

import { getLengthMinutes } from './slots';
import type { TimeZone } from '../time/eventTime';
import { hasStarted, type TimeRange } from '../time/timeRange';
import { toInstant } from '../time/toInstant';

export type SlotRun = Schemas['MeetingSlotRunRequest'];

export interface SlotRunValues {
  date: string;
  /** Wall-clock minutes since midnight: 540 is 9:00 am, also on a day when the clocks change. */
  startMinute: number;
  endMinute: number;
  lengthMinutes: number;
}

export function createSlotRun(
  zone: TimeZone,
  { date, startMinute, endMinute, lengthMinutes }: SlotRunValues,
): SlotRun {
  return {
    startsAt: toInstant(zone, date, startMinute).toISOString(),
    endsAt: toInstant(zone, date, endMinute).toISOString(),
    lengthMinutes,
  };
}

/** Returns the slots that the server publishes for `run`: whole ones that start after `now`. */
export function listRunPeriods(run: SlotRun, now: Date): TimeRange[] {
  const slotCount = Math.floor(getLengthMinutes(run) / run.lengthMinutes);
  const getSlotStart = (index: number): string =>
    new Date(Date.parse(run.startsAt) + index * run.lengthMinutes * MS_PER_MINUTE).toISOString();
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: getSlotStart(index),
    endsAt: getSlotStart(index + 1),
  })).filter((period) => !hasStarted(period, now));
}

/** Returns why `run` has no slots, or undefined when it has some. */
export function findRunError(run: SlotRun, now: Date): string | undefined {
  const runMinutes = getLengthMinutes(run);
  if (runMinutes <= 0) return t('meetings.publish.endBeforeStart');
  if (runMinutes < run.lengthMinutes) return t('meetings.publish.tooShort');
  return listRunPeriods(run, now).length === 0 ? t('meetings.publish.inPast') : undefined;
}

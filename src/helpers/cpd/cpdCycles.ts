import type { CpdRecord } from './cpdRecords';
import { parseDate } from '../time/eventTime';

/** The hours that the Dental Board of Australia requires in each cycle. */
export const REQUIRED_HOURS = { total: 60, scientific: 48 };

const CYCLE_YEARS = 3;
/** One cycle starts on 1 December of this year. */
const REFERENCE_START_YEAR = 2025;
const DECEMBER = 11;

/** Both dates are inclusive. */
export interface CpdCycle {
  startDate: string;
  endDate: string;
}

export function getCycle(isoDate: string): CpdCycle {
  const date = parseDate(isoDate);
  const latestDecemberYear = date.month() === DECEMBER ? date.year() : date.year() - 1;
  const cycleIndex = Math.floor((latestDecemberYear - REFERENCE_START_YEAR) / CYCLE_YEARS);
  const startYear = REFERENCE_START_YEAR + cycleIndex * CYCLE_YEARS;
  return { startDate: `${startYear}-12-01`, endDate: `${startYear + CYCLE_YEARS}-11-30` };
}

/** Returns the cycles that have records, latest first. */
export function groupByCycle(records: CpdRecord[]): { cycle: CpdCycle; records: CpdRecord[] }[] {
  const startDates = [...new Set(records.map(({ date }) => getCycle(date).startDate))].sort().reverse();
  return startDates.map(getCycle).map((cycle) => ({
    cycle,
    records: records.filter(({ date }) => cycle.startDate <= date && date <= cycle.endDate),
  }));
}

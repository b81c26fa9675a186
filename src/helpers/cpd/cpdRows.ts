import type { Event } from '@/types/api';

import { type CpdCycle, groupByCycle } from './cpdCycles';
import { type CpdRecord, groupByEvent } from './cpdRecords';

/** A row of the My CPD list. */
export type CpdRow = { key: string } & (
  | { kind: 'eventSummary' | 'eventHeading'; event: Event; records: CpdRecord[] }
  | { kind: 'cycleSummary'; cycle: CpdCycle; records: CpdRecord[] }
  | { kind: 'record'; record: CpdRecord; isFirst: boolean; isLast: boolean }
);

export function listEventRows(event: Event, records: CpdRecord[]): CpdRow[] {
  if (records.length === 0) return [];
  return [{ kind: 'eventSummary', key: event.id, event, records }, ...listRecordRows(records)];
}

/** Lists cycles and their events from the latest, and each event's records from the earliest. */
export function listCycleRows(allRecords: CpdRecord[]): CpdRow[] {
  return groupByCycle(allRecords).flatMap(({ cycle, records: cycleRecords }): CpdRow[] => [
    { kind: 'cycleSummary', key: cycle.startDate, cycle, records: cycleRecords },
    ...groupByEvent(cycleRecords)
      .reverse()
      .flatMap(({ event, records }): CpdRow[] => [
        { kind: 'eventHeading', key: `${cycle.startDate}/${event.id}`, event, records },
        ...listRecordRows(records),
      ]),
  ]);
}

function listRecordRows(records: CpdRecord[]): CpdRow[] {
  return records.map((record, index) => ({
    kind: 'record',
    key: record.sessionId,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}

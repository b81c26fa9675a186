import type { Event, Session, Speaker, Stream } from '@/types/api';

import { createSearchIndex, type SearchIndex, searchItems } from '../text/search';
import { getLocalDate } from '../time/eventTime';
import { sortByStartTime } from '../time/timeRange';

export interface ProgramEntry {
  session: Session;
  /** The date on which the session starts, in the event's zone. */
  date: string;
  speakerNames: string;
}

export interface ProgramFilter {
  date: string;
  stream: Stream | null;
  query: string;
}

export function createProgramIndex(
  event: Event,
  sessions: Session[],
  speakers: Speaker[],
): SearchIndex<ProgramEntry> {
  const namesById = new Map(speakers.map(({ id, name }) => [id, name]));
  const entries = sortByStartTime(sessions).map((session) => ({
    session,
    date: getLocalDate(event, session.startsAt),
    speakerNames: session.speakerIds.flatMap((id) => namesById.get(id) ?? []).join(', '),
  }));
  return createSearchIndex(entries, ({ session, speakerNames }) => [
    session.title,
    session.room,
    speakerNames,
    session.description,
  ]);
}

export function hasSearchQuery({ query }: ProgramFilter): boolean {
  return query.trim() !== '';
}

/** A search covers every day; `filter.date` applies only without one. */
export function filterProgram(index: SearchIndex<ProgramEntry>, filter: ProgramFilter): ProgramEntry[] {
  const coversAllDays = hasSearchQuery(filter);
  return searchItems(index, filter.query).filter(
    ({ session, date }) =>
      (coversAllDays || date === filter.date) && (!filter.stream || session.stream === filter.stream),
  );
}

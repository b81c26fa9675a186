import { useMemo, useState } from 'react';

import { listEventDates } from '@/helpers/events/eventDates';
import {
  createProgramIndex,
  filterProgram,
  type ProgramEntry,
  type ProgramFilter,
} from '@/helpers/program/programIndex';
import { getLocalDate } from '@/helpers/time/eventTime';
import { useEvent } from '@/providers/contexts';
import type { LoadState } from '@/types/loadState';

import { useContent } from '../content/useContent';
import { useNow } from '../device/useDeviceState';

interface Program {
  entries: ProgramEntry[];
  hasSessions: boolean;
  dates: string[];
  filter: ProgramFilter;
  updateFilter: (change: Partial<ProgramFilter>) => void;
  loadState: LoadState;
}

export function useProgram(): Program {
  const event = useEvent();
  const today = getLocalDate(event, useNow());
  const { data: sessions, loadState } = useContent('sessions');
  const { data: speakers } = useContent('speakers');
  const [selection, setSelection] = useState<Partial<ProgramFilter>>({});
  const index = useMemo(() => createProgramIndex(event, sessions, speakers), [event, sessions, speakers]);

  // After an event's dates change, its sessions can lie outside them until they are moved too.
  const dates = [...new Set([...listEventDates(event), ...index.map(({ item }) => item.date)])].sort();
  const date =
    [selection.date, today].find((candidate) => candidate && dates.includes(candidate)) ?? event.startDate;
  const filter = { date, stream: selection.stream ?? null, query: selection.query ?? '' };

  return {
    entries: filterProgram(index, filter),
    hasSessions: sessions.length > 0,
    dates,
    filter,
    updateFilter: (change) => setSelection((previous) => ({ ...previous, ...change })),
    loadState,
  };
}

import type { Exhibitor } from '@/types/api';

export interface PreferredChange {
  exhibitorId: string;
  isPreferred: boolean;
}

/** Returns the ids of the `exhibitors` that are preferred once `changes` are applied, in order, to `storedIds`. */
export function findPreferredIds(
  exhibitors: Exhibitor[],
  storedIds: string[],
  changes: PreferredChange[],
): ReadonlySet<string> {
  const markedIds = new Set(storedIds);
  for (const { exhibitorId, isPreferred } of changes) {
    if (isPreferred) markedIds.add(exhibitorId);
    else markedIds.delete(exhibitorId);
  }
  return new Set(exhibitors.map(({ id }) => id).filter((id) => markedIds.has(id)));
}

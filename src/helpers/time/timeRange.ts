/** RFC 3339 instants; `endsAt` is exclusive. */
export interface TimeRange {
  startsAt: string;
  endsAt: string;
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return (
    Date.parse(first.startsAt) < Date.parse(second.endsAt) &&
    Date.parse(second.startsAt) < Date.parse(first.endsAt)
  );
}

export function hasStarted({ startsAt }: TimeRange, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

export function hasEnded({ endsAt }: TimeRange, now: Date): boolean {
  return Date.parse(endsAt) <= now.getTime();
}

export function isInProgress(range: TimeRange, now: Date): boolean {
  return hasStarted(range, now) && !hasEnded(range, now);
}

export function sortByStartTime<Item extends TimeRange>(items: Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      Date.parse(first.startsAt) - Date.parse(second.startsAt) ||
      Date.parse(first.endsAt) - Date.parse(second.endsAt),
  );
}

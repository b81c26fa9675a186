import type { Session } from '@/types/api';

import type { TimeZone } from '../time/eventTime';
import { formatRelativeToDay } from '../time/formatTime';

/** `2:00 pm, Theatre A`: the time and room that `session` moved from. Empty when it has not moved. */
export function formatMoveOrigin(
  zone: TimeZone,
  { previousStartsAt, previousRoom, startsAt }: Session,
): string {
  const previousTime = previousStartsAt && formatRelativeToDay(zone, previousStartsAt, startsAt);
  return [previousTime, previousRoom].filter(Boolean).join(', ');
}

import { MS_PER_MINUTE } from '@/constants/time';
import type { Event } from '@/types/api';

import type { Roster } from './roster';
import { getEventPhase } from '../events/eventDates';
import { getLocalDate } from '../time/eventTime';

/** How long after the event the server still serves its roster. */
const ACCESS_PERIOD_MS = 24 * 60 * MS_PER_MINUTE;

/** A roster is due once per date in the event's zone, so that it is current on each event date. */
export function isDownloadDue(event: Event, { downloadedAt }: Roster, now: Date): boolean {
  const hasExpired = getEventPhase(event, new Date(now.getTime() - ACCESS_PERIOD_MS)) === 'ended';
  // The server's 403 deletes an expired roster. The phone's clock alone must not.
  if (hasExpired) return downloadedAt > 0;
  return getLocalDate(event, downloadedAt) !== getLocalDate(event, now);
}

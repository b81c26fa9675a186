import { MS_PER_MINUTE } from '@/constants/time';
import type { RosterEntry } from '@/helpers/kiosk/roster';

import type { ApiClient } from './client';

/** A whole roster can be several megabytes, and no screen waits for it. */
const DOWNLOAD_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** Returns every entry when `updatedSince` is null. */
export async function fetchRosterEntries(
  api: ApiClient,
  eventId: string,
  updatedSince: string | null,
): Promise<RosterEntry[]> {
  const config = updatedSince ? { params: { updatedSince } } : { timeout: DOWNLOAD_TIMEOUT_MS };
  return (await api.get<RosterEntry[]>(`/events/${eventId}/roster`, config)).data;
}

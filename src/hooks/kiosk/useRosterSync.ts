import { useEffect } from 'react';

import { isDownloadDue } from '@/helpers/kiosk/isDownloadDue';
import { useUserScope } from '@/providers/contexts';
import type { RosterCache } from '@/stores/kiosk/RosterCache';
import type { Event } from '@/types/api';

import { useCurrentUser } from '../auth/useCurrentUser';
import { useIsOnline, useNow } from '../device/useDeviceState';
import { useEvents } from '../events/useEvents';

/** Keeps a roster on the phone for each event at which the user is kiosk staff, and for no other. */
export function useRosterSync(): void {
  const { rosters } = useUserScope();
  const roles = useCurrentUser()?.roles;
  const { data: events } = useEvents();
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    if (!roles) return;
    const eventIds = roles.filter(({ role }) => role === 'kioskStaff').map(({ eventId }) => eventId);
    rosters.deleteRostersExcept(eventIds);
    if (!isOnline) return;
    for (const event of events) {
      if (eventIds.includes(event.id)) void downloadIfDue(rosters.getCache(event.id), event, now);
    }
  }, [events, isOnline, now, roles, rosters]);
}

async function downloadIfDue(cache: RosterCache, event: Event, now: Date): Promise<void> {
  if (isDownloadDue(event, await cache.loadRoster(), now)) await cache.downloadRoster();
}

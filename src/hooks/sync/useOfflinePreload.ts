import { useQueries } from '@tanstack/react-query';

import { listOwnEvents } from '@/helpers/events/participation';
import { useUserScope } from '@/providers/contexts';
import { listOfflineQueries } from '@/queries/listOfflineQueries';

import { useCurrentUser } from '../auth/useCurrentUser';
import { useNow } from '../device/useDeviceState';
import { useEvents, useSelectedEvent } from '../events/useEvents';
import { useRegistrations } from '../registration/useRegistrations';

/** Loads the selected event and the user's own events before their screens are opened. */
export function useOfflinePreload(): void {
  const scope = useUserScope();
  const selectedEvent = useSelectedEvent();
  const roles = useCurrentUser()?.roles ?? [];
  const ownEvents = listOwnEvents(useEvents().data, useRegistrations().data, roles, useNow());
  const eventIds = new Set([selectedEvent, ...ownEvents].flatMap((event) => event?.id ?? []));

  // A sync refetches only the queries that have an observer.
  const queries = listOfflineQueries(scope, [...eventIds], roles);
  useQueries({ queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [] })) });
}

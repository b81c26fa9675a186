import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppScope, useUserScope } from '@/providers/contexts';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import { CONTENT_KINDS, createContentQuery } from '@/queries/content/contentQuery';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import { createRegistrationsQuery } from '@/queries/registrations/registrationsQuery';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { createSettingsQuery } from '@/queries/settings/settingsQuery';
import { onResume } from '@/stores/deviceStore';

import { useSelectedEvent } from '../events/useEvents';

const USER_QUERY_FACTORIES = [
  createCurrentUserQuery,
  createEventsQuery,
  createRegistrationsQuery,
  createScheduleQuery,
  createSettingsQuery,
];

/** Sends queued writes and refreshes data at launch, on foreground and on reconnect. */
export function useBackgroundSync(): void {
  const { deviceStore } = useAppScope();
  const { api, queue, refreshLoop } = useUserScope();
  const event = useSelectedEvent();

  // Observing these queries loads them before their screens are opened, so those work offline.
  const queries = [
    ...USER_QUERY_FACTORIES.map((createQuery) => createQuery(api)),
    ...(event ? CONTENT_KINDS.map((kind) => createContentQuery(api, event.id, kind)) : []),
  ];
  useQueries({ queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [] })) });

  useEffect(() => {
    function startSync(): void {
      queue.flushQueue();
      refreshLoop.requestImmediateRun();
    }
    startSync();
    return onResume(deviceStore, startSync);
  }, [deviceStore, queue, refreshLoop]);
}

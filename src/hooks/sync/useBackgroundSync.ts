import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppScope, useUserScope } from '@/providers/contexts';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import { CONTENT_KINDS, createContentQuery } from '@/queries/content/contentQuery';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import { createContactRequestsQuery } from '@/queries/leads/contactRequests';
import { createRegistrationsQuery } from '@/queries/registrations/registrationsQuery';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { createSettingsQuery } from '@/queries/settings/settingsQuery';
import { startBackgroundSync } from '@/sync/updates/startBackgroundSync';

import { useSelectedEvent } from '../events/useEvents';

const USER_QUERY_FACTORIES = [
  createContactRequestsQuery,
  createCurrentUserQuery,
  createEventsQuery,
  createRegistrationsQuery,
  createScheduleQuery,
  createSettingsQuery,
];

/** Sends queued writes and syncs at launch, on foreground, on reconnect and on live and push messages. */
export function useBackgroundSync(): void {
  const appScope = useAppScope();
  const userScope = useUserScope();
  const { api } = userScope;
  const event = useSelectedEvent();

  // Observing these queries loads them before their screens are opened, so those work offline.
  const queries = [
    ...USER_QUERY_FACTORIES.map((createQuery) => createQuery(api)),
    ...(event ? CONTENT_KINDS.map((kind) => createContentQuery(api, event.id, kind)) : []),
  ];
  useQueries({ queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [] })) });

  useEffect(() => startBackgroundSync(appScope, userScope), [appScope, userScope]);
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listConnectionContacts } from '@/helpers/connections/connectionList';
import type { Contact } from '@/helpers/contacts/contact';
import type { QueuedChange } from '@/helpers/contacts/contactChange';
import { listLeadContacts } from '@/helpers/leads/leadList';
import { useEvent, useUserScope } from '@/providers/contexts';
import { createConnectionsQuery } from '@/queries/connections/connectionsQuery';
import { contactMutation } from '@/queries/connections/contactMutation';
import { createLeadsQuery } from '@/queries/leads/leadsQuery';
import { filterMutations } from '@/queries/mutationDefinition';
import type { CachedConnection, Lead } from '@/types/contacts';

import { useOwnExhibitorId } from '../leads/useOwnExhibitorId';
import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

/** Returns the user's connections at the selected event, with their unsent changes, newest first. */
export function useConnections(): QueryResult<Contact[]> {
  const { data: connections, loadState } = useStoredConnections();
  const { data: leads } = useStoredLeads();
  const changes = useQueuedChanges();
  const data = useMemo(
    () => listConnectionContacts(connections, leads, changes),
    [changes, connections, leads],
  );
  return { data, loadState };
}

/** Returns the leads of the user's team, with the user's unsent changes, newest first. */
export function useLeads(exhibitorId: string): QueryResult<Contact[]> {
  const { data: leads, loadState } = useStoredLeads();
  const { data: connections } = useStoredConnections();
  const changes = useQueuedChanges();
  const data = useMemo(() => {
    const staffChanges = changes.filter(({ payload }) => payload.exhibitorId === exhibitorId);
    return listLeadContacts(leads, connections, staffChanges);
  }, [changes, connections, exhibitorId, leads]);
  return { data, loadState };
}

function useStoredConnections(): QueryResult<CachedConnection[]> {
  return useCachedList(createConnectionsQuery(useUserScope(), useEvent().id));
}

function useStoredLeads(): QueryResult<Lead[]> {
  return useCachedList(createLeadsQuery(useUserScope(), useOwnExhibitorId()));
}

/** Returns the selected event's rejected scans, then its pending changes. */
function useQueuedChanges(): QueuedChange[] {
  const event = useEvent();
  return useStore(
    useUserScope().queue.store,
    useShallow(({ pending, rejected }) =>
      filterMutations([...rejected, ...pending], contactMutation).filter(
        ({ payload, rejection }) => payload.eventId === event.id && (!rejection || payload.kind === 'scan'),
      ),
    ),
  );
}

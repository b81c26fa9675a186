import type { StaffRole } from '@/types/api';

import { createCurrentUserQuery } from './account/currentUserQuery';
import { createConnectionsQuery } from './connections/connectionsQuery';
import { CONTENT_KINDS, createContentQuery } from './content/contentQuery';
import { createAttendanceQuery } from './cpd/attendanceQuery';
import { createEventsQuery } from './events/eventsQuery';
import { createPreferredQuery } from './exhibitors/preferredQuery';
import { createContactRequestsQuery } from './leads/contactRequests';
import { createLeadsQuery } from './leads/leadsQuery';
import { createSlotsQuery } from './meetings/slotsQuery';
import type { MutationContext } from './mutationDefinition';
import type { QueryDefinition } from './queryDefinition';
import { createRegistrationsQuery } from './registrations/registrationsQuery';
import { createScheduleQuery } from './schedule/scheduleQuery';
import { createSettingsQuery } from './settings/settingsQuery';
import { createVotesQuery } from './voting/votesQuery';

const USER_QUERY_FACTORIES = [
  createAttendanceQuery,
  createContactRequestsQuery,
  createCurrentUserQuery,
  createEventsQuery,
  createPreferredQuery,
  createRegistrationsQuery,
  createScheduleQuery,
  createSettingsQuery,
];

/** Returns every query that the screens of `eventIds` need in order to work offline. */
export function listOfflineQueries(
  context: MutationContext,
  eventIds: string[],
  roles: StaffRole[],
): QueryDefinition<unknown>[] {
  const { api } = context;
  const exhibitorIds = roles
    .filter(({ eventId }) => eventIds.includes(eventId))
    .flatMap(({ exhibitorId }) => exhibitorId ?? []);
  return [
    ...USER_QUERY_FACTORIES.map((createQuery) => createQuery(api)),
    ...eventIds.flatMap((eventId) => [
      ...CONTENT_KINDS.map((kind) => createContentQuery(api, eventId, kind)),
      createConnectionsQuery(context, eventId),
      createVotesQuery(api, eventId),
    ]),
    ...exhibitorIds.flatMap((exhibitorId) => [
      createLeadsQuery(context, exhibitorId),
      createSlotsQuery(api, exhibitorId),
    ]),
  ];
}

import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import { createConnectionsQuery } from '@/queries/connections/connectionsQuery';
import { CONTENT_KINDS, createContentQuery } from '@/queries/content/contentQuery';
import { createAttendanceQuery } from '@/queries/cpd/attendanceQuery';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import { createPreferredQuery } from '@/queries/exhibitors/preferredQuery';
import { createContactRequestsQuery } from '@/queries/leads/contactRequests';
import { createLeadsQuery } from '@/queries/leads/leadsQuery';
import { createSlotsQuery } from '@/queries/meetings/slotsQuery';
import { createRegistrationsQuery } from '@/queries/registrations/registrationsQuery';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { createSettingsQuery } from '@/queries/settings/settingsQuery';
import { createVotesQuery } from '@/queries/voting/votesQuery';
import type { StaffRole } from '@/types/api';

import type { MutationContext } from './mutationDefinition';
import type { QueryDefinition } from './queryDefinition';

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

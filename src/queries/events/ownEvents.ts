import { getEventPhase } from '@/helpers/events/eventDates';
import { listOwnEvents } from '@/helpers/events/participation';
import type { Event } from '@/types/api';

import { createCurrentUserQuery } from '../account/currentUserQuery';
import type { MutationContext } from '../mutationDefinition';
import { createEventsQuery } from './eventsQuery';
import { createRegistrationsQuery } from '../registrations/registrationsQuery';

export function listCachedOwnEvents({ api, queryClient }: MutationContext): Event[] {
  const events = queryClient.getQueryData(createEventsQuery(api).queryKey) ?? [];
  const registrations = queryClient.getQueryData(createRegistrationsQuery(api).queryKey) ?? [];
  const roles = queryClient.getQueryData(createCurrentUserQuery(api).queryKey)?.roles ?? [];
  return listOwnEvents(events, registrations, roles, new Date());
}

/** Finds, in cached data, the event that the user attends or works at today. */
export function findTodaysEventId(context: MutationContext): string | undefined {
  return listCachedOwnEvents(context).find((event) => getEventPhase(event, new Date()) === 'inProgress')?.id;
}

import { findTodaysEvent } from '@/helpers/events/findTodaysEvent';

import { createEventsQuery } from './eventsQuery';
import { createCurrentUserQuery } from '../account/currentUserQuery';
import type { MutationContext } from '../mutationDefinition';
import { createRegistrationsQuery } from '../registrations/registrationsQuery';

/** Finds, in cached data, the event that the user attends or works at today. */
export function findTodaysEventId({ api, queryClient }: MutationContext): string | undefined {
  const events = queryClient.getQueryData(createEventsQuery(api).queryKey) ?? [];
  const registrations = queryClient.getQueryData(createRegistrationsQuery(api).queryKey) ?? [];
  const roles = queryClient.getQueryData(createCurrentUserQuery(api).queryKey)?.roles ?? [];
  return findTodaysEvent(events, registrations, roles, new Date())?.id;
}

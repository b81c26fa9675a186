import { findActiveRegistration } from '@/helpers/registration/findActiveRegistration';
import { useEvent, useUserScope } from '@/providers/contexts';
import { createRegistrationsQuery } from '@/queries/registrations/registrationsQuery';
import type { Registration } from '@/types/api';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';

export function useRegistrations(): QueryResult<Registration[]> {
  return useCachedList(createRegistrationsQuery(useUserScope().api));
}

/** Returns the user's registration for the selected event, unless it is cancelled. */
export function useActiveRegistration(): QueryResult<Registration | undefined> {
  const { data, loadState } = useRegistrations();
  return { data: findActiveRegistration(data, useEvent().id), loadState };
}

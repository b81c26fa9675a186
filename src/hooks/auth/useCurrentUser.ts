import { useEvent, useUserScope } from '@/providers/contexts';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import type { StaffRole, User } from '@/types/api';

import { useCachedQuery } from '../sync/useCachedQuery';

export function useCurrentUser(): User | undefined {
  return useCachedQuery(createCurrentUserQuery(useUserScope().api)).data;
}

/** Returns the user's staff role at the selected event. */
export function useStaffRole(): StaffRole | undefined {
  const event = useEvent();
  return useCurrentUser()?.roles.find(({ eventId }) => eventId === event.id);
}

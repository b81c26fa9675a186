import { useEffect } from 'react';

import { useUserScope } from '@/providers/contexts';
import { removeRevokedLeads } from '@/queries/leads/leadsQuery';
import { removeRevokedBookings } from '@/queries/meetings/slotsQuery';

import { useCurrentUser } from '../auth/useCurrentUser';
import { useServices } from '../device/useServices';

/** Deletes an exhibitor's leads, bookings and any exported file once the user no longer works for it. */
export function useRevokedRoleCleanup(): void {
  const { queryClient } = useUserScope();
  const { sharing, crashReporter } = useServices();
  const roles = useCurrentUser()?.roles;

  useEffect(() => {
    if (!roles) return;
    removeRevokedBookings(queryClient, roles);
    if (removeRevokedLeads(queryClient, roles)) sharing.deleteSharedFiles().catch(crashReporter.reportError);
  }, [crashReporter, queryClient, roles, sharing]);
}
